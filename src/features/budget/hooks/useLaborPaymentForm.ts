import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findPhase, useSchedule } from '@/features/schedule';
import type { CalendarDate } from '@/shared/domain/calendarDate';
import { createRow, updateChangedFields } from '@/shared/domain/changes';
import type { LaborEntry, LaborPayment } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import type { Milliunits } from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useCommit } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

interface LaborPaymentValues {
  name: string;
  amount: Milliunits | null;
  /** Null when the payment is due on `dueDate`. */
  duePhaseId: string | null;
  dueDate: CalendarDate;
}

interface LaborPaymentForm {
  form: UseFormReturn<LaborPaymentValues>;
  dueChoices: Choice<string | null>[];
  savePayment: (values: LaborPaymentValues) => Promise<boolean>;
}

export function useLaborPaymentForm(entry: LaborEntry, payment?: LaborPayment): LaborPaymentForm {
  const { t } = useTranslation(['budget', 'common']);
  const format = useFormatters();
  const today = useToday();
  const commit = useCommit();
  const schedule = useSchedule(entry.projectId);
  const schema = z.object({
    name: z.string().trim().min(1, t('common:nameRequired')),
    amount: z
      .number()
      .nullable()
      .refine((amount): boolean => Boolean(amount), t('amountRequired')),
    duePhaseId: z.string().nullable(),
    dueDate: z.string(),
  });
  const form = useForm<LaborPaymentValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: payment?.name ?? '',
      amount: payment?.amount ?? null,
      duePhaseId: findPhase(schedule, payment?.duePhaseId)?.id ?? null,
      dueDate: payment?.dueDate ?? today,
    },
  });

  const savePayment = (values: LaborPaymentValues): Promise<boolean> => {
    const dueDate = values.duePhaseId ? null : values.dueDate;
    const fields = { ...values, amount: values.amount ?? 0, dueDate };
    const parentIds = { projectId: entry.projectId, laborEntryId: entry.id };
    return commit([
      payment
        ? updateChangedFields('laborPayment', payment, fields)
        : createRow('laborPayment', createId(), { ...parentIds, ...fields }),
    ]);
  };

  const phaseChoices = schedule.phases.map(({ id, name, endDate }) => ({
    value: id,
    label: t('payment.atPhaseEnd', { phase: name }),
    description: t('payment.followsSchedule', { date: format.date(endDate) }),
  }));
  return {
    form,
    dueChoices: [{ value: null, label: t('payment.onDate') }, ...phaseChoices],
    savePayment,
  };
}
