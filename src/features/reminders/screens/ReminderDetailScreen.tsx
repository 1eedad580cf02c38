import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/shared/ports';
import { useRow, useRowsBy } from '@/shared/sync';
import {
  Button,
  ButtonRow,
  Footer,
  MenuButton,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
  useDisclosure,
  type MenuAction,
} from '@/shared/ui';

import { ReminderHistory } from '../components/ReminderHistory';
import { ReminderSheet } from '../components/ReminderSheet';
import { ReminderSummary } from '../components/ReminderSummary';
import { SnoozeButton } from '../components/SnoozeButton';
import { getDueDate, sortNewestFirst } from '../domain/dueDates';
import { useReminderActions } from '../hooks/useReminderActions';

export function ReminderDetailScreen({
  route: { params },
}: StaticScreenProps<{ reminderId: string }>): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const reminder = useRow('reminder', params.reminderId);
  const history = sortNewestFirst(useRowsBy('reminderCompletion', 'reminderId', params.reminderId));
  const { canEdit, completeReminder, deleteReminder, editReminder } = useReminderActions();
  const editSheet = useDisclosure();
  if (!reminder) return <MissingRowScreen />;

  const lastDoneDate = history[0]?.date;
  const menuActions: MenuAction[] = [
    { label: t('common:edit'), icon: Pencil, onPress: editSheet.open },
    {
      label: t('common:delete'),
      icon: Trash,
      tone: 'destructive',
      onPress: () => {
        navigation.goBack();
        void deleteReminder(reminder);
      },
    },
  ];

  return (
    <Screen>
      <StackHeader title={t('detail.title')}>
        {canEdit && <MenuButton title={reminder.title} actions={menuActions} />}
      </StackHeader>
      <ScrollBody>
        <ReminderSummary reminder={reminder} lastDoneDate={lastDoneDate} />
        <ReminderHistory history={history} />
      </ScrollBody>
      {canEdit && (
        <Footer>
          <ButtonRow>
            <SnoozeButton reminder={reminder} />
            <Button icon={Check} label={t('markDone')} onPress={() => completeReminder(reminder)} />
          </ButtonRow>
        </Footer>
      )}
      {editSheet.isOpen && (
        <ReminderSheet
          initialValues={{
            title: reminder.title,
            intervalDays: reminder.intervalDays,
            nextDue: getDueDate(reminder),
          }}
          intervalStart={lastDoneDate ?? today}
          onSave={values => editReminder(reminder, values)}
          onClose={editSheet.close}
        />
      )}
    </Screen>
  );
}
