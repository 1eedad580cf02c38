import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/features/notifications';
import type { Reminder } from '@/shared/domain/entities';
import {
  Button,
  CardList,
  EmptyState,
  Footer,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Text,
  useDisclosure,
} from '@/shared/ui';

import { NewReminderSheet } from '../components/NewReminderSheet';
import { ReminderRow } from '../components/ReminderRow';
import { RemindersIllustration } from '../components/RemindersIllustration';
import { SuggestionSections } from '../components/SuggestionSections';
import { WarrantyEndRow } from '../components/WarrantyEndRow';
import { isEndingSoon } from '../domain/warranties';
import { useActiveWarranties } from '../hooks/useOwnedProducts';
import { useReminderActions } from '../hooks/useReminderActions';
import { useReminders } from '../hooks/useReminders';

function ReminderSection({
  title,
  reminders,
}: {
  title: string;
  reminders: Reminder[];
}): ReactNode {
  if (reminders.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {reminders.map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </CardList>
    </Section>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('reminders');
  const { reminders, dueReminders, upcomingReminders } = useReminders();
  const warranties = useActiveWarranties().filter(isEndingSoon);
  const { canEdit } = useReminderActions();
  const { permission } = useNotificationPermission();
  const newSheet = useDisclosure();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        {reminders.length === 0 && (
          <EmptyState
            illustration={<RemindersIllustration />}
            title={t('empty.title')}
            message={t(canEdit ? 'empty.message' : 'empty.readOnly')}
          />
        )}
        {reminders.length > 0 && permission === 'denied' && (
          <Text variant="secondary">{t('notificationsDenied')}</Text>
        )}
        <ReminderSection title={t('group.due')} reminders={dueReminders} />
        <ReminderSection title={t('group.upcoming')} reminders={upcomingReminders} />
        {warranties.length > 0 && (
          <Section title={t('group.warranties')}>
            <CardList>
              {warranties.map(warranty => (
                <WarrantyEndRow key={warranty.product.id} warranty={warranty} />
              ))}
            </CardList>
          </Section>
        )}
        {canEdit && <SuggestionSections />}
      </ScrollBody>
      {canEdit && (
        <Footer>
          <Button icon={Plus} label={t('form.newTitle')} onPress={newSheet.open} />
        </Footer>
      )}
      {newSheet.isOpen && <NewReminderSheet onClose={newSheet.close} />}
    </Screen>
  );
}
