import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/shared/domain/calendarDate';
import { useToday } from '@/shared/ports';

import type { Suggestion } from '../domain/suggestions';
import { useReminderActions } from '../hooks/useReminderActions';
import { ReminderSheet } from './ReminderSheet';

const DEFAULT_INTERVAL_DAYS = 90;

interface NewReminderSheetProps {
  suggestion?: Suggestion;
  onClose: () => void;
}

export function NewReminderSheet({ suggestion, onClose }: NewReminderSheetProps): ReactNode {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { addReminder } = useReminderActions();
  const title = suggestion ? t(`suggestions.titles.${suggestion.id}`) : '';
  const intervalDays = suggestion?.intervalDays ?? DEFAULT_INTERVAL_DAYS;
  return (
    <ReminderSheet
      isNew
      initialValues={{ title, intervalDays, nextDue: addDays(today, intervalDays) }}
      intervalStart={today}
      onSave={values => addReminder(values, suggestion?.id)}
      onClose={onClose}
    />
  );
}
