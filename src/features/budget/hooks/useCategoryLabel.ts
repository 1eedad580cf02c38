import { useTranslation } from 'react-i18next';

import type { CostCategory } from '../domain/categories';

export function useCategoryLabel(): (category: CostCategory) => string {
  const { t } = useTranslation(['budget', 'checklist']);
  return category =>
    category === 'labor' ? t('labor.title') : t(`checklist:category.${category}`);
}
