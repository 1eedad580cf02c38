import { findPhase, isProjectOpen, readSchedule } from '@/features/schedule';
import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { LaborEntry, LaborPayment, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { computeBalance, readLaborBalance, type Balance } from './balances';

export interface ScheduledPayment {
  payment: LaborPayment;
  entry: LaborEntry;
  /** Null when the payment has no date and its phase was deleted. */
  dueDate: CalendarDate | null;
  duePhaseName: string | null;
  balance: Balance;
  /** Also true when the whole labor entry was paid through expenses that name no payment. */
  isPaid: boolean;
}

/** Sorts after every real date. */
const NO_DUE_DATE = '9999';

function compareDueDates(first: ScheduledPayment, second: ScheduledPayment): number {
  const getSortKey = ({ dueDate, payment }: ScheduledPayment): string =>
    `${dueDate ?? NO_DUE_DATE} ${payment.id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

/** Lists the project's labor payments by due date. One that is tied to a phase is due at its end. */
export function listScheduledPayments(reader: HomeReader, project: Project): ScheduledPayment[] {
  const schedule = readSchedule(reader, project);
  const payments = reader.listRowsBy('laborEntry', 'projectId', project.id).flatMap(entry => {
    const isEntryPaid = entry.estimate > 0 && readLaborBalance(reader, entry).remaining === 0;
    return reader.listRowsBy('laborPayment', 'laborEntryId', entry.id).map(payment => {
      const phase = findPhase(schedule, payment.duePhaseId);
      const expenses = reader.listRowsBy('expense', 'laborPaymentId', payment.id);
      const balance = computeBalance(payment.amount, expenses);
      return {
        payment,
        entry,
        dueDate: phase?.endDate ?? payment.dueDate,
        duePhaseName: phase?.name ?? null,
        balance,
        isPaid: balance.remaining === 0 || (isEntryPaid && hasUnassignedExpense(reader, entry)),
      };
    });
  });
  return payments.sort(compareDueDates);
}

function hasUnassignedExpense(reader: HomeReader, entry: LaborEntry): boolean {
  return reader
    .listRowsBy('expense', 'laborEntryId', entry.id)
    .some(expense => expense.amount > 0 && expense.laborPaymentId === null);
}

/** Lists the unpaid payments of every open project, by due date. */
export function listUpcomingPayments(reader: HomeReader): ScheduledPayment[] {
  return reader
    .listRows('project')
    .filter(isProjectOpen)
    .flatMap(project => listScheduledPayments(reader, project))
    .filter(({ isPaid }) => !isPaid)
    .sort(compareDueDates);
}
