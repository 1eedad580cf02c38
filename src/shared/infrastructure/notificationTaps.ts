import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotifications } from '@/shared/ports';

function getLink(notification: Notification | undefined): string | undefined {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : undefined;
}

/** iOS reports the launching tap as an ordinary event, so only Android is asked for it. */
async function getLaunchLink(): Promise<string | undefined> {
  return Platform.OS === 'android'
    ? getLink((await notifee.getInitialNotification())?.notification)
    : undefined;
}

/** Call once at startup: Notifee needs its background handler before the first event. */
export function listenForTaps(): LocalNotifications['onTap'] {
  const listeners = new Set<(link: string) => void>();
  let pendingLink: string | undefined;

  function deliverLink(link: string | undefined): void {
    if (link !== undefined) {
      pendingLink = listeners.size === 0 ? link : undefined;
      listeners.forEach(listener => listener(link));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverLink(getLink(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    // Android can report one launching tap both ways. Notifee returns a launch link only once.
    void getLaunchLink().then(launchLink => deliverLink(pendingLink ?? launchLink));
    return () => {
      listeners.delete(listener);
    };
  };
}
