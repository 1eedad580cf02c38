import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome } from '@/shared/sync';
import { CardList, ListRow, Section } from '@/shared/ui';

import { useAccountPlan } from '../hooks/useAccountPlan';
import { UpgradeBadge } from './UpgradeBadge';

export function PlanSettingsSection(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const format = useFormatters();
  const home = useActiveHome();
  const plan = useAccountPlan();
  const isOwnerManaged = home !== null && !home.capabilities.canManageBilling;

  const describePlan = (): { title: string; subtitle?: string } => {
    if (isOwnerManaged) return { title: t('notice.ownerManaged.title') };
    if (!plan) return { title: t('seePlans') };
    const date = plan.endDate && format.date(plan.endDate);
    if (plan.isPaid) {
      const subtitle = date ? t('settings.paidUntil', { date }) : t('settings.paid');
      return { title: t('paidName'), subtitle };
    }
    const subtitle = date ? t('settings.lapsed', { date }) : t('settings.free');
    return { title: t('settings.freeTitle'), subtitle };
  };

  return (
    <Section title={t('settings.title')}>
      <CardList>
        <ListRow
          icon={Sparkles}
          tone="accent"
          {...describePlan()}
          trailing={!isOwnerManaged && plan?.isPaid === false ? <UpgradeBadge /> : undefined}
          onPress={() => navigation.navigate('Paywall')}
        />
      </CardList>
    </Section>
  );
}
