import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { ActionSheet, Button, DatePrompt, useDisclosure, type MenuAction } from '@/shared/ui';

import { computeSnoozeDate } from '../domain/dueDates';
import { useReminderActions } from '../hooks/useReminderActions';

const SNOOZE_PRESETS = [
  { key: 'day', dayCount: 1 },
  { key: 'week', dayCount: 7 },
  { key: 'month', dayCount: 30 },
] as const;

export function SnoozeButton({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'snooze' });
  const format = useFormatters();
  const today = useToday();
  const { snoozeReminder } = useReminderActions();
  const sheet = useDisclosure();
  const datePrompt = useDisclosure();

  const presetActions = SNOOZE_PRESETS.map(({ key, dayCount }): MenuAction => {
    const date = computeSnoozeDate(reminder, today, dayCount);
    return {
      label: t(key),
      description: t('until', { date: format.longDate(date) }),
      icon: AlarmClock,
      onPress: () => snoozeReminder(reminder, date),
    };
  });
  const dateAction = { label: t('pickDate'), icon: Calendar, onPress: datePrompt.open };

  return (
    <>
      <Button variant="secondary" icon={AlarmClock} label={t('title')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet
          title={t('title')}
          actions={[...presetActions, dateAction]}
          onClose={sheet.close}
        />
      )}
      {datePrompt.isOpen && (
        <DatePrompt
          title={t('dateTitle')}
          value={null}
          minimumDate={computeSnoozeDate({ ...reminder, snoozedUntil: null }, today, 1)}
          onChange={date => snoozeReminder(reminder, date)}
          onClose={datePrompt.close}
        />
      )}
    </>
  );
}
