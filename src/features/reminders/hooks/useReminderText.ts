import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/shared/domain/calendarDate';
import type { Reminder } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';

import { getDueDate, isSnoozed } from '../domain/dueDates';

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;

interface ReminderText {
  /** "every 90 days" */
  describeInterval: (intervalDays: number) => string;
  /** "Due Fri", "3 days overdue" or "Snoozed until Jan 18" */
  describeDueDate: (reminder: Reminder) => string;
}

export function useReminderText(): ReminderText {
  const { t } = useTranslation('reminders');
  const format = useFormatters();
  const today = useToday();

  return useMemo(
    () => ({
      describeInterval: intervalDays => {
        if (intervalDays % DAYS_PER_YEAR === 0) {
          return t('interval.years', { count: intervalDays / DAYS_PER_YEAR });
        }
        if (intervalDays % DAYS_PER_WEEK === 0) {
          return t('interval.weeks', { count: intervalDays / DAYS_PER_WEEK });
        }
        return t('interval.days', { count: intervalDays });
      },
      describeDueDate: reminder => {
        const dueDate = getDueDate(reminder);
        const overdueDays = countDaysBetween(dueDate, today);
        if (overdueDays > 0) return t('due.overdue', { count: overdueDays });
        const date = format.relativeDay(dueDate);
        return t(isSnoozed(reminder, today) ? 'due.snoozed' : 'due.on', { date });
      },
    }),
    [format, t, today],
  );
}
