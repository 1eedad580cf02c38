import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui';

import type { PaywallReason } from '../domain/paywallReason';
import { PlanIllustration } from './PlanIllustration';

interface LockedFeatureProps {
  reason: PaywallReason;
  illustration?: ReactNode;
}

/** Replaces the content of a feature that the home's plan does not include. */
export function LockedFeature({ reason, illustration }: LockedFeatureProps): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration ?? <PlanIllustration />}
      title={t(`topic.${reason}.title`)}
      message={t(`topic.${reason}.message`)}
      action={{
        icon: Sparkles,
        label: t('seePlans'),
        onPress: () => navigation.navigate('Paywall', { reason }),
      }}
    />
  );
}
