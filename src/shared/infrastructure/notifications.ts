import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  KeyValueStore,
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from '@/shared/ports';

import { selectSchedulable } from './notificationSchedule';
import { listenForTaps } from './notificationTaps';

const CHANNEL_ID = 'default';
const WAS_REQUESTED_KEY = 'wasPermissionRequested';

/** Notifee throws for a trigger that has passed by the time it is created. */
const SCHEDULING_MARGIN_MS = 5000;

function toNotifeeNotification({ id, title, body, link }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    data: link === undefined ? {} : { link },
    // Without `pressAction`, a tap on Android does not open the app.
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

/** `channelName` appears in Android's settings. `store` records that permission was requested. */
export function createNativeNotifications(
  channelName: string,
  store: KeyValueStore,
): LocalNotifications {
  let lastReplacement: Promise<void> = Promise.resolve();

  function createChannel(): Promise<string> {
    return notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  }

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested =
      Platform.OS === 'android'
        ? (await store.getItem(WAS_REQUESTED_KEY)) !== null
        : authorizationStatus === AuthorizationStatus.DENIED;
    return wasRequested ? 'denied' : 'undetermined';
  }

  async function writeSchedule(notifications: ScheduledNotification[]): Promise<void> {
    await createChannel();
    await notifee.cancelTriggerNotifications();
    for (const notification of selectSchedulable(notifications, Date.now())) {
      await notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.triggerAt, Date.now() + SCHEDULING_MARGIN_MS),
      });
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await store.setItem(WAS_REQUESTED_KEY, 'true');
      return getPermission();
    },
    async show(notification) {
      if ((await getPermission()) === 'granted') {
        await createChannel();
        await notifee.displayNotification(toNotifeeNotification(notification));
      }
    },
    dismissShown: () => notifee.cancelDisplayedNotifications(),
    replaceScheduled(notifications) {
      // Replacements run one at a time, or an older one could add entries after a newer one.
      const startReplacement = (): Promise<void> => writeSchedule(notifications);
      lastReplacement = lastReplacement.then(startReplacement, startReplacement);
      return lastReplacement;
    },
    onTap: listenForTaps(),
  };
}
