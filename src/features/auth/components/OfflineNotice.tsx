import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/sync';
import { Banner } from '@/shared/ui';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation('auth');
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
