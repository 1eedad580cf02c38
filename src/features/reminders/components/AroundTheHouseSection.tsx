import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, Section } from '@/shared/ui';

import { isEndingSoon } from '../domain/warranties';
import { useActiveWarranties } from '../hooks/useOwnedProducts';
import { useReminderActions } from '../hooks/useReminderActions';
import { useReminders } from '../hooks/useReminders';
import { ReminderRow } from './ReminderRow';
import { WarrantyEndRow } from './WarrantyEndRow';

const MAX_REMINDER_COUNT = 3;

/** Shows the next reminders and the first warranty to end, or an offer to set reminders up. */
export function AroundTheHouseSection(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const { reminders } = useReminders();
  const { canEdit } = useReminderActions();
  const warranty = useActiveWarranties().find(isEndingSoon);
  const shouldOfferSetup = canEdit && reminders.length === 0;
  const hasRows = reminders.length > 0 || warranty !== undefined;
  if (!hasRows && !shouldOfferSetup) return null;

  const openReminders = (): void => navigation.navigate('Reminders');
  const seeAllAction = {
    label: t('common:seeAll'),
    accessibilityLabel: t('dashboard.seeAllLabel'),
    onPress: openReminders,
  };
  return (
    <Section title={t('dashboard.title')} action={hasRows ? seeAllAction : undefined}>
      <CardList>
        {reminders.slice(0, MAX_REMINDER_COUNT).map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        {warranty && <WarrantyEndRow warranty={warranty} />}
        {shouldOfferSetup && (
          <ListRow
            icon={BellPlus}
            tone="accent"
            title={t('dashboard.setUp')}
            subtitle={t('dashboard.setUpHint')}
            onPress={openReminders}
          />
        )}
      </CardList>
    </Section>
  );
}
