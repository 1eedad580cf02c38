import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import type { Reminder } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { IconButton, ListRow } from '@/shared/ui';

import { isDue } from '../domain/dueDates';
import { useReminderActions } from '../hooks/useReminderActions';
import { useReminderText } from '../hooks/useReminderText';
import { getReminderIcon } from './reminderIcons';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const today = useToday();
  const { describeDueDate, describeInterval } = useReminderText();
  const { canEdit, completeReminder } = useReminderActions();

  return (
    <ListRow
      icon={getReminderIcon(reminder.suggestionId)}
      tone={isDue(reminder, today) ? 'warning' : 'accent'}
      title={reminder.title}
      subtitle={`${describeDueDate(reminder)} · ${describeInterval(reminder.intervalDays)}`}
      trailing={<RowSyncMarker rowId={reminder.id} />}
      trailingControl={
        canEdit && (
          <View className="px-1.5">
            <IconButton
              isFilled
              icon={Check}
              color="primary"
              label={t('markNamedDone', { title: reminder.title })}
              onPress={() => completeReminder(reminder)}
            />
          </View>
        )
      }
      onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
    />
  );
}
