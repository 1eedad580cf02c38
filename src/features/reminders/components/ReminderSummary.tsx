import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Reminder } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { CardList, IconTile, StatRow, Text } from '@/shared/ui';

import { getDueDate, isDue } from '../domain/dueDates';
import { useReminderText } from '../hooks/useReminderText';
import { getReminderIcon } from './reminderIcons';

interface ReminderSummaryProps {
  reminder: Reminder;
  lastDoneDate: CalendarDate | undefined;
}

export function ReminderSummary({ reminder, lastDoneDate }: ReminderSummaryProps): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const format = useFormatters();
  const { describeDueDate } = useReminderText();
  const tone = isDue(reminder, useToday()) ? 'warning' : 'accent';
  return (
    <CardList>
      <View className="flex-row items-center gap-3 p-3.5">
        <IconTile icon={getReminderIcon(reminder.suggestionId)} tone={tone} />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {reminder.title}
          </Text>
          <Text variant="secondaryStrong" color={tone}>
            {describeDueDate(reminder)}
          </Text>
        </View>
      </View>
      <StatRow
        stats={[
          { label: t('detail.nextDue'), value: format.date(getDueDate(reminder)) },
          {
            label: t('detail.interval'),
            value: t('common:dayCount', { count: reminder.intervalDays }),
          },
          {
            label: t('detail.lastDone'),
            value: lastDoneDate ? format.date(lastDoneDate) : t('detail.notYet'),
          },
        ]}
      />
    </CardList>
  );
}
