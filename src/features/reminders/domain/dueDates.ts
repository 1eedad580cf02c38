import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type CalendarDate,
} from '@/shared/domain/calendarDate';
import type { Reminder, ReminderCompletion } from '@/shared/domain/entities';

export const MAX_INTERVAL_DAYS = 36_500;

const REPEAT_NOTIFICATION_DAYS = 7;

type Timing = Pick<Reminder, 'nextDue' | 'snoozedUntil'>;

/** Takes the later date, so that a snooze merged from another device cannot undo a completion. */
export function getDueDate({ nextDue, snoozedUntil }: Timing): CalendarDate {
  return getLaterDate(nextDue, snoozedUntil ?? nextDue);
}

export function isDue(reminder: Timing, today: CalendarDate): boolean {
  return getDueDate(reminder) <= today;
}

export function isSnoozed(reminder: Timing, today: CalendarDate): boolean {
  return getDueDate(reminder) !== reminder.nextDue && !isDue(reminder, today);
}

/** Counts from the due date while that is ahead, so a snooze always postpones. */
export function computeSnoozeDate(
  reminder: Timing,
  today: CalendarDate,
  dayCount: number,
): CalendarDate {
  return addDays(getLaterDate(today, getDueDate(reminder)), dayCount);
}

export function sortByDueDate(reminders: readonly Reminder[]): Reminder[] {
  return [...reminders].sort(
    (first, second) =>
      countDaysBetween(getDueDate(second), getDueDate(first)) ||
      first.title.localeCompare(second.title),
  );
}

export function sortNewestFirst(completions: readonly ReminderCompletion[]): ReminderCompletion[] {
  return [...completions].sort((first, second) => countDaysBetween(first.date, second.date));
}

/** Returns the next two dates, from `today` on, of the series: the due date, then weekly. */
export function listNotificationDates(reminder: Timing, today: CalendarDate): CalendarDate[] {
  const dueDate = getDueDate(reminder);
  const overdueDays = Math.max(0, countDaysBetween(dueDate, today));
  const repeatCount = Math.ceil(overdueDays / REPEAT_NOTIFICATION_DAYS);
  return [repeatCount, repeatCount + 1].map(index =>
    addDays(dueDate, index * REPEAT_NOTIFICATION_DAYS),
  );
}
