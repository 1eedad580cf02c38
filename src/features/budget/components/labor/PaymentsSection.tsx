import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/shared/domain/calendarDate';
import { useToday } from '@/shared/ports';
import { useActiveHome, useHomeReader } from '@/shared/sync';
import { CardList, Section } from '@/shared/ui';

import { listUpcomingPayments, type ScheduledPayment } from '../../domain/laborPayments';
import { PaymentRow } from './PaymentRow';

const DASHBOARD_WINDOW_DAYS = 14;

/** Renders nothing when `payments` is empty. */
export function PaymentsSection({
  payments,
}: {
  payments: readonly ScheduledPayment[];
}): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  if (payments.length === 0) return null;
  return (
    <Section title={t('payment.upcoming')}>
      <CardList>
        {payments.map(scheduled => (
          <PaymentRow
            key={scheduled.payment.id}
            scheduled={scheduled}
            title={scheduled.entry.name}
            subtitle={scheduled.payment.name}
            onPress={() => navigation.navigate('LaborEntry', { laborEntryId: scheduled.entry.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}

/** The home's payments that are late or due within two weeks. */
export function UpcomingPaymentsSection(): ReactNode {
  const reader = useHomeReader();
  // After a lapse no payment can be marked paid, so each would stay here as late.
  const canUseBudget = useActiveHome()?.capabilities.canUseBudget;
  const lastDate = addDays(useToday(), DASHBOARD_WINDOW_DAYS);
  const payments = useMemo(
    () => listUpcomingPayments(reader).filter(({ dueDate }) => dueDate && dueDate <= lastDate),
    [lastDate, reader],
  );
  return canUseBudget ? <PaymentsSection payments={payments} /> : null;
}
