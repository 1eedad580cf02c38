import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import {
  createRow,
  restoreRow,
  updateChangedFields,
  updateRow,
  type Change,
} from '@/shared/domain/changes';
import type { Reminder } from '@/shared/domain/entities';
import { deriveId } from '@/shared/domain/ids';

import { getDueDate } from '../domain/dueDates';

export type ReminderValues = Pick<Reminder, 'title' | 'intervalDays' | 'nextDue'>;

/** The history entry's id derives from `date`, so two devices record one entry for the same day. */
export function buildReminderCompletion(reminder: Reminder, date: CalendarDate): Change[] {
  const completionId = deriveId('reminderCompletion', reminder.id, date);
  return [
    createRow('reminderCompletion', completionId, { reminderId: reminder.id, date }),
    // After an Undo the entry exists as a deleted row, which the create leaves unchanged.
    restoreRow('reminderCompletion', completionId),
    updateRow('reminder', reminder.id, {
      nextDue: addDays(date, reminder.intervalDays),
      snoozedUntil: null,
    }),
  ];
}

/** `values.nextDue` is the date that the form shows, snooze included. Changing it ends the snooze. */
export function buildReminderEdit(
  reminder: Reminder,
  { nextDue, ...values }: ReminderValues,
): Change {
  const timing = nextDue === getDueDate(reminder) ? {} : { nextDue, snoozedUntil: null };
  return updateChangedFields('reminder', reminder, { ...values, ...timing });
}
