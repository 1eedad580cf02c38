import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui';

import type { PaywallReason } from '../domain/paywallReason';

interface UpgradeBannerProps {
  reason: PaywallReason;
  title?: string;
  message?: string;
}

/** A banner that opens the paywall. Its text defaults to the paywall's own for `reason`. */
export function UpgradeBanner({ reason, title, message }: UpgradeBannerProps): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon={Lock}
      title={title ?? t(`topic.${reason}.title`)}
      message={message ?? t(`topic.${reason}.message`)}
      onPress={() => navigation.navigate('Paywall', { reason })}
    />
  );
}
