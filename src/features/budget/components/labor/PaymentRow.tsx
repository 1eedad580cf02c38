import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import { countDaysBetween } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useCommit, useHomeReader } from '@/shared/sync';
import { IconButton, ListRow, type Tone } from '@/shared/ui';

import { buildPaymentSettlement } from '../../application/buildLaborChanges';
import type { ScheduledPayment } from '../../domain/laborPayments';
import { useCanEditBudget } from '../../hooks/useCanEditBudget';
import { AmountText } from '../AmountText';

const SOON_DAY_COUNT = 7;

function useDueStatus({ dueDate, remaining }: ScheduledPayment): { label: string; tone: Tone } {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const today = useToday();
  if (remaining === 0) return { label: t('payment.paid'), tone: 'success' };
  if (dueDate === null) return { label: t('payment.noDate'), tone: 'neutral' };
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { label: t('payment.late', { count: -dayCount }), tone: 'destructive' };
  return {
    label: t('payment.due', { date: format.relativeDay(dueDate) }),
    tone: dayCount < SOON_DAY_COUNT ? 'warning' : 'neutral',
  };
}

interface PaymentRowProps {
  scheduled: ScheduledPayment;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function PaymentRow({ scheduled, subtitle, ...rowProps }: PaymentRowProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const reader = useHomeReader();
  const today = useToday();
  const commit = useCommit();
  const { payment, entry, remaining } = scheduled;
  const isPaid = remaining === 0;
  const canEdit = useCanEditBudget(payment.projectId);
  const status = useDueStatus(scheduled);
  const name = t('payment.fullName', { entry: entry.name, payment: payment.name });

  const markPaid = (): Promise<boolean> =>
    commit(buildPaymentSettlement(reader, scheduled, name, today), {
      undoMessage: t('payment.recorded', { amount: format.money(remaining) }),
    });

  return (
    <ListRow
      {...rowProps}
      icon={isPaid ? CircleCheck : CalendarClock}
      tone={status.tone}
      titleColor={status.tone === 'destructive' ? 'destructive' : undefined}
      subtitle={[status.label, subtitle].filter(Boolean).join(' · ')}
      trailing={
        <>
          <RowSyncMarker rowId={payment.id} />
          <AmountText amount={isPaid ? payment.amount : remaining} />
        </>
      }
      trailingControl={
        canEdit && !isPaid ? (
          <View className="px-1.5">
            <IconButton
              isFilled
              icon={Check}
              color="primary"
              label={t('payment.markPaid', { name })}
              onPress={markPaid}
            />
          </View>
        ) : undefined
      }
    />
  );
}
