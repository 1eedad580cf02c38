import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findTemplateItem } from '@/features/templates';
import { useRow } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import type { ItemSectionProps } from '../../hooks/useItemEditor';

/** Shows the template's tip while the item is still to be ordered. */
export function ItemTip({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const item = useRow('item', itemId);
  const tip = item?.status === 'to_order' ? findTemplateItem(item.templateItemId)?.tip : undefined;
  return tip ? <Banner tone="info" icon={Lightbulb} title={t('tip')} message={tip} /> : null;
}
