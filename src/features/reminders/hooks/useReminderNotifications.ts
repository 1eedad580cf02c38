import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildAppLink,
  getMorningTime,
  useScheduledNotifications,
  type NotificationSource,
} from '@/features/notifications';
import { getProductPath } from '@/features/recalls';
import { countDaysBetween } from '@/shared/domain/calendarDate';
import { MAX_SCHEDULED_NOTIFICATIONS, useToday } from '@/shared/ports';
import { useRows, type HomeDetails } from '@/shared/sync';

import { getDueDate, listNotificationDates } from '../domain/dueDates';
import { listWarrantyNotices } from '../domain/warranties';
import { useActiveWarranties } from './useOwnedProducts';

function useDueNotifications({ id: homeId, name }: HomeDetails): NotificationSource {
  const { t } = useTranslation('reminders', { keyPrefix: 'notification' });
  const today = useToday();
  const reminders = useRows('reminder');
  return useCallback(
    () =>
      reminders.flatMap(reminder =>
        listNotificationDates(reminder, today).map(date => ({
          id: `reminder:${reminder.id}:${date}`,
          title: reminder.title,
          body: t(date === getDueDate(reminder) ? 'due' : 'overdue', { home: name }),
          link: buildAppLink(`reminders/${reminder.id}`, homeId),
          triggerAt: getMorningTime(date),
        })),
      ),
    [homeId, name, reminders, t, today],
  );
}

function useWarrantyNotifications({ id: homeId }: HomeDetails): NotificationSource {
  const { t } = useTranslation('reminders', { keyPrefix: 'warranty' });
  const today = useToday();
  const warranties = useActiveWarranties();
  return useCallback(
    () =>
      warranties
        .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
        .flatMap(listWarrantyNotices)
        .filter(notice => notice.date >= today)
        .map(({ id, date, warranty: { product, endDate } }) => ({
          id,
          title: t('notice', { name: product.name, count: countDaysBetween(date, endDate) }),
          body: t('advice'),
          link: buildAppLink(getProductPath(product), homeId),
          triggerAt: getMorningTime(date),
        })),
    [homeId, t, today, warranties],
  );
}

/** Keeps the notifications of `home` scheduled. It must run inside that home's `HomeScope`. */
export function useReminderNotifications(home: HomeDetails): void {
  useScheduledNotifications('reminders', useDueNotifications(home));
  useScheduledNotifications('reminders', useWarrantyNotifications(home));
}
