import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import { createRow, deleteRow, updateRow } from '@/shared/domain/changes';
import type { Reminder } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useActiveHome, useCommit } from '@/shared/sync';

import {
  buildReminderCompletion,
  buildReminderEdit,
  type ReminderValues,
} from '../application/buildReminderChanges';
import type { SuggestionId } from '../domain/suggestions';

/** Each action offers Undo, and resolves to whether it was stored. */
interface ReminderActions {
  canEdit: boolean;
  addReminder: (values: ReminderValues, suggestionId?: SuggestionId) => Promise<boolean>;
  editReminder: (reminder: Reminder, values: ReminderValues) => Promise<boolean>;
  completeReminder: (reminder: Reminder) => Promise<boolean>;
  snoozeReminder: (reminder: Reminder, snoozedUntil: CalendarDate) => Promise<boolean>;
  deleteReminder: (reminder: Reminder) => Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { t } = useTranslation('reminders', { keyPrefix: 'toast' });
  const format = useFormatters();
  const today = useToday();
  const commit = useCommit();

  return {
    canEdit: useActiveHome()?.capabilities.canEdit ?? false,
    addReminder: (values, suggestionId) =>
      commit([createRow('reminder', createId(), { ...values, suggestionId })], {
        undoMessage: t('added', { date: format.date(values.nextDue) }),
      }),
    editReminder: (reminder, values) =>
      commit([buildReminderEdit(reminder, values)], { undoMessage: t('saved') }),
    completeReminder: reminder =>
      commit(buildReminderCompletion(reminder, today), {
        undoMessage: t('completed', { date: format.date(addDays(today, reminder.intervalDays)) }),
      }),
    snoozeReminder: (reminder, snoozedUntil) =>
      commit([updateRow('reminder', reminder.id, { snoozedUntil })], {
        undoMessage: t('snoozed', { date: format.date(snoozedUntil) }),
      }),
    deleteReminder: reminder =>
      commit([deleteRow('reminder', reminder.id)], {
        undoMessage: t('deleted', { title: reminder.title }),
      }),
  };
}
