import type { Unsubscribe } from './subscription';

/** iOS keeps at most this many pending local notifications for an app. */
export const MAX_SCHEDULED_NOTIFICATIONS = 64;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** A `newel://` link that is opened when the notification is tapped. */
  link?: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  triggerAt: number;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Does nothing without permission. */
  show(notification: LocalNotification): Promise<void>;
  /** Removes the app's delivered notifications from the system's list. */
  dismissShown(): Promise<void>;
  /**
   * Replaces every pending notification. Past entries are dropped, and only the
   * earliest `MAX_SCHEDULED_NOTIFICATIONS` are kept.
   */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /**
   * Reports the link of each tapped notification. A tap that precedes the first
   * listener, such as the one that launched the app, is delivered to that listener.
   */
  onTap(listener: (link: string) => void): Unsubscribe;
}
