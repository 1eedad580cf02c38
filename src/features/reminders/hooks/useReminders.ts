import { useMemo } from 'react';

import type { Reminder } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { useRows } from '@/shared/sync';

import { isDue, sortByDueDate } from '../domain/dueDates';

interface Reminders {
  reminders: Reminder[];
  dueReminders: Reminder[];
  upcomingReminders: Reminder[];
}

/** Each list is in order of due date. */
export function useReminders(): Reminders {
  const rows = useRows('reminder');
  const today = useToday();
  return useMemo(() => {
    const reminders = sortByDueDate(rows);
    return {
      reminders,
      dueReminders: reminders.filter(reminder => isDue(reminder, today)),
      upcomingReminders: reminders.filter(reminder => !isDue(reminder, today)),
    };
  }, [rows, today]);
}
