import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollBody } from '@/shared/ui';

import { KitchenIllustration } from './KitchenIllustration';

export function OverviewBody(): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <ScrollBody>
      <EmptyState
        illustration={<KitchenIllustration />}
        title={t('firstProject.title')}
        message={t('firstProject.message')}
      />
    </ScrollBody>
  );
}
