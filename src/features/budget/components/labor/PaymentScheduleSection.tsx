import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumBy } from '@/shared/domain/decimal';
import type { LaborEntry, LaborPayment } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useHomeReader } from '@/shared/sync';
import { CardList, ListRow, Section } from '@/shared/ui';

import { listScheduledPayments } from '../../domain/laborPayments';
import { useCanEditBudget } from '../../hooks/useCanEditBudget';
import { LaborPaymentSheet } from './LaborPaymentSheet';
import { PaymentRow } from './PaymentRow';

export function PaymentScheduleSection({ entry }: { entry: LaborEntry }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const reader = useHomeReader();
  const canEdit = useCanEditBudget(entry.projectId);
  const [editor, setEditor] = useState<{ payment?: LaborPayment } | null>(null);
  const project = reader.getRow('project', entry.projectId);
  const payments = (project ? listScheduledPayments(reader, project) : []).filter(
    scheduled => scheduled.entry.id === entry.id,
  );
  if (payments.length === 0 && !canEdit) return null;

  const unscheduled = entry.estimate - sumBy(payments, ({ payment }) => payment.amount);
  const caption = t(unscheduled > 0 ? 'payment.unscheduled' : 'payment.overEstimate', {
    amount: format.money(Math.abs(unscheduled)),
  });

  return (
    <Section
      title={t('payment.schedule')}
      caption={payments.length > 0 && unscheduled !== 0 ? caption : undefined}
    >
      <CardList>
        {payments.map(scheduled => (
          <PaymentRow
            key={scheduled.payment.id}
            scheduled={scheduled}
            title={scheduled.payment.name}
            subtitle={
              scheduled.duePhaseName
                ? t('payment.atPhaseEnd', { phase: scheduled.duePhaseName })
                : undefined
            }
            onPress={canEdit ? () => setEditor({ payment: scheduled.payment }) : undefined}
          />
        ))}
        {canEdit && (
          <ListRow
            icon={Plus}
            tone="info"
            title={t('payment.add')}
            titleColor="primary"
            subtitle={payments.length === 0 ? t('payment.addHint') : undefined}
            onPress={() => setEditor({})}
          />
        )}
      </CardList>
      {editor && <LaborPaymentSheet entry={entry} {...editor} onClose={() => setEditor(null)} />}
    </Section>
  );
}
