import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProduct } from '@/features/recalls';
import { Banner } from '@/shared/ui';

import { useReminders } from '../hooks/useReminders';
import { useReminderText } from '../hooks/useReminderText';
import { useWarrantyNotice } from '../hooks/useWarrantyNotice';

function DueBanner(): ReactNode {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { describeDueDate } = useReminderText();
  const [reminder, ...otherReminders] = useReminders().dueReminders;
  if (!reminder) return null;

  const content =
    otherReminders.length === 0
      ? {
          title: reminder.title,
          message: describeDueDate(reminder),
          onPress: () => navigation.navigate('ReminderDetail', { reminderId: reminder.id }),
        }
      : {
          title: t('dashboard.dueCount', { count: otherReminders.length + 1 }),
          message: t('dashboard.dueSummary', {
            title: reminder.title,
            count: otherReminders.length,
          }),
          onPress: () => navigation.navigate('Reminders'),
        };
  return <Banner tone="accent" icon={BellRing} {...content} />;
}

function WarrantyBanner(): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'warranty' });
  const openProduct = useOpenProduct();
  const { notice, dismiss } = useWarrantyNotice();
  if (!notice) return null;

  const { product, daysLeft } = notice.warranty;
  return (
    <Banner
      tone="info"
      icon={ShieldCheck}
      title={t('notice', { name: product.name, count: daysLeft })}
      message={t('advice')}
      onPress={() => openProduct(product)}
      onDismiss={() => dismiss(notice.id)}
    />
  );
}

/** At most one banner for the reminders that are due, and one for a warranty that is ending. */
export function ReminderBanners(): ReactNode {
  return (
    <>
      <DueBanner />
      <WarrantyBanner />
    </>
  );
}
