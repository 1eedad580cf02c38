import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui';

export function UpgradeBadge(): ReactNode {
  const { t } = useTranslation('plans');
  return <Badge tone="accent" icon={Lock} label={t('upgrade')} />;
}
