import { useServices, type LocalNotification } from '@/shared/ports';
import { useUserStore } from '@/shared/sync';

import { claimNotifications } from '../application/claimNotifications';
import { readMutedCategories } from '../application/mutedCategories';
import type { NotificationCategory } from '../domain/categories';
import { useNotificationPermission } from './useNotificationPermission';

interface NotifyOptions {
  category?: NotificationCategory;
  /** Records the ids without showing anything. */
  isSilent?: boolean;
}

type NotifyOnce = (list: readonly LocalNotification[], options?: NotifyOptions) => Promise<void>;

/** Returns a function that shows each notification whose id is new to this device. Never rejects. */
export function useNotifyOnce(): NotifyOnce {
  const { notifications, crashReports } = useServices();
  const store = useUserStore();
  const { requestPermission } = useNotificationPermission();

  return async (list, { category, isSilent = false } = {}) => {
    try {
      const unseen = await claimNotifications(store, list);
      if (unseen.length === 0 || isSilent) return;
      if (category && (await readMutedCategories(store)).includes(category)) return;
      await requestPermission();
      await Promise.all(unseen.map(notification => notifications.show(notification)));
    } catch (error) {
      crashReports.recordError(error as Error);
    }
  };
}
