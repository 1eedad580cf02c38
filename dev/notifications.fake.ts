import { createEmitter } from '@/shared/infrastructure/emitter';
import { selectSchedulable } from '@/shared/infrastructure/notificationSchedule';
import type {
  Clock,
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
  ScheduledNotification,
} from '@/shared/ports';

export interface FakeNotifications extends LocalNotifications {
  listShown(): LocalNotification[];
  listScheduled(): ScheduledNotification[];
  /** An `undetermined` permission becomes `granted` when the app requests it. */
  setPermission(permission: NotificationPermission): void;
  tapLink(link: string): void;
}

export function createFakeNotifications(clock: Clock = Date): FakeNotifications {
  const taps = createEmitter<string>();
  let permission: NotificationPermission = 'granted';
  let shown: LocalNotification[] = [];
  let scheduled: ScheduledNotification[] = [];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
      return permission;
    },
    async show(notification) {
      if (permission === 'granted') {
        shown = [...shown, notification];
      }
    },
    async dismissShown() {
      shown = [];
    },
    async replaceScheduled(notifications) {
      scheduled = selectSchedulable(notifications, clock.now());
    },
    onTap: taps.subscribe,
    listShown: () => shown,
    listScheduled: () => scheduled,
    setPermission(value) {
      permission = value;
    },
    tapLink: taps.emit,
  };
}
