import type { CalendarDate } from '@/shared/domain/calendarDate';
import { deleteRow, type Change } from '@/shared/domain/changes';
import type { LaborEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';

import { createLaborDraft } from '../domain/expenseDraft';
import type { ScheduledPayment } from '../domain/laborPayments';
import { buildSettlement } from './buildExpenseChanges';

export function buildPaymentSettlement(
  reader: HomeReader,
  { payment, entry, remaining }: ScheduledPayment,
  description: string,
  today: CalendarDate,
): Change[] {
  return buildSettlement(reader, payment.id, {
    ...createLaborDraft(entry, remaining, today),
    description: description.slice(0, MAX_NAME_LENGTH),
    laborPaymentId: payment.id,
  });
}

/** Deletes the entry with its scheduled payments. Its expenses stay, because they were paid. */
export function buildLaborEntryDeletion(reader: HomeReader, entry: LaborEntry): Change[] {
  const payments = reader.listRowsBy('laborPayment', 'laborEntryId', entry.id);
  return [
    ...payments.map(payment => deleteRow('laborPayment', payment.id)),
    deleteRow('laborEntry', entry.id),
  ];
}
