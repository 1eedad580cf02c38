import type { StaticScreenProps } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Screen, ScrollBody, StackHeader, Text } from '@/shared/ui';

import { PaywallFooter } from '../components/PaywallFooter';
import { PlanComparison } from '../components/PlanComparison';
import { PlanIllustration } from '../components/PlanIllustration';
import { TemplateLocks } from '../components/TemplateLocks';
import type { PaywallReason } from '../domain/paywallReason';
import { usePaywall } from '../hooks/usePaywall';

type PaywallParams = { reason?: PaywallReason; hasRefusedEdit?: boolean } | undefined;

export function PaywallScreen({ route }: StaticScreenProps<PaywallParams>): ReactNode {
  const { t } = useTranslation('plans');
  const paywall = usePaywall();
  const { reason, hasRefusedEdit } = route.params ?? {};
  const isSubscribed = paywall.state === 'subscribed';
  const topic = isSubscribed ? 'subscribed' : (reason ?? 'general');
  const isAboutProjects = topic === 'projects' || topic === 'templates';

  return (
    <Screen>
      <StackHeader isModal title={t('paidName')} />
      <ScrollBody>
        {hasRefusedEdit && !isSubscribed && (
          <Banner
            tone="warning"
            icon={CloudAlert}
            title={t('refusedEdit.title')}
            message={t('refusedEdit.message')}
          />
        )}
        {!isAboutProjects && <PlanIllustration />}
        <View className="gap-2 pb-2">
          <Text variant="title" role="heading" className="text-center">
            {t(`topic.${topic}.title`)}
          </Text>
          <Text color="muted-foreground" className="text-center">
            {t(`topic.${topic}.message`)}
          </Text>
        </View>
        {isAboutProjects && <TemplateLocks />}
        <PlanComparison highlightedReason={reason} />
        {!isAboutProjects && <TemplateLocks />}
        <Text variant="secondary" className="px-2 text-center">
          {t('terms')}
        </Text>
      </ScrollBody>
      <PaywallFooter paywall={paywall} />
    </Screen>
  );
}
