import { MAX_SCHEDULED_NOTIFICATIONS } from '@/shared/ports';
import type { ScheduledNotification } from '@/shared/ports';

/** Returns the earliest notifications after `now` that fit in the iOS limit. */
export function selectSchedulable(
  notifications: ScheduledNotification[],
  now: number,
): ScheduledNotification[] {
  return notifications
    .filter(notification => notification.triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
