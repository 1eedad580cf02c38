import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeBanner } from '@/features/plans';

export function DeviceOnlyBanner(): ReactNode {
  const { t } = useTranslation('records');
  return (
    <UpgradeBanner
      reason="records"
      title={t('deviceOnly.title')}
      message={t('deviceOnly.message')}
    />
  );
}
