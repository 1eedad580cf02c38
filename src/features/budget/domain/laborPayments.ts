import { findPhase, readSchedule, type Schedule } from '@/features/schedule';
import type { CalendarDate } from '@/shared/domain/calendarDate';
import { sumBy } from '@/shared/domain/decimal';
import type { LaborEntry, LaborPayment, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

import { computeBalance, sumExpenses } from './balances';

export interface ScheduledPayment {
  payment: LaborPayment;
  entry: LaborEntry;
  /** Null when the payment has no date and its phase was deleted. */
  dueDate: CalendarDate | null;
  duePhaseName: string | null;
  /** Zero once it is paid. */
  remaining: Milliunits;
}

/** Sorts after every real date. */
const NO_DUE_DATE = '9999';

function compareDueDates(first: ScheduledPayment, second: ScheduledPayment): number {
  const firstDate = first.dueDate ?? NO_DUE_DATE;
  const secondDate = second.dueDate ?? NO_DUE_DATE;
  if (firstDate === secondDate) return first.payment.id < second.payment.id ? -1 : 1;
  return firstDate < secondDate ? -1 : 1;
}

/** A refund lowers the estimate, and counts here as lowering the schedule too. */
function computeAmountOwed(
  reader: HomeReader,
  entry: LaborEntry,
  scheduledTotal: Milliunits,
): Milliunits {
  const expenses = reader.listRowsBy('expense', 'laborEntryId', entry.id);
  const refundTotal = sumBy(expenses, ({ amount }) => Math.max(0, -amount));
  return Math.max(entry.estimate, scheduledTotal - refundTotal) - sumExpenses(expenses);
}

function listEntryPayments(
  reader: HomeReader,
  schedule: Schedule,
  entry: LaborEntry,
): ScheduledPayment[] {
  const payments = reader.listRowsBy('laborPayment', 'laborEntryId', entry.id).map(payment => {
    const phase = findPhase(schedule, payment.duePhaseId);
    const expenses = reader.listRowsBy('expense', 'laborPaymentId', payment.id);
    return {
      payment,
      entry,
      dueDate: phase?.endDate ?? payment.dueDate,
      duePhaseName: phase?.name ?? null,
      remaining: computeBalance(payment.amount, expenses).remaining,
    };
  });

  // An expense that names no payment settles the earliest ones, so that no more is due than is owed.
  const scheduledTotal = sumBy(payments, ({ payment }) => payment.amount);
  const owed = computeAmountOwed(reader, entry, scheduledTotal);
  let credit = Math.max(0, sumBy(payments, ({ remaining }) => remaining) - owed);
  return payments.sort(compareDueDates).map(scheduled => {
    const settled = Math.min(credit, scheduled.remaining);
    credit -= settled;
    return { ...scheduled, remaining: scheduled.remaining - settled };
  });
}

/** Lists the project's labor payments by due date. One that is tied to a phase is due at its end. */
export function listScheduledPayments(reader: HomeReader, project: Project): ScheduledPayment[] {
  const schedule = readSchedule(reader, project);
  return reader
    .listRowsBy('laborEntry', 'projectId', project.id)
    .flatMap(entry => listEntryPayments(reader, schedule, entry))
    .sort(compareDueDates);
}

/** Lists the unpaid payments by due date. A final payment often falls due after completion. */
export function listUpcomingPayments(reader: HomeReader): ScheduledPayment[] {
  return reader
    .listRows('project')
    .filter(project => project.status !== 'archived')
    .flatMap(project => listScheduledPayments(reader, project))
    .filter(({ remaining }) => remaining > 0)
    .sort(compareDueDates);
}
