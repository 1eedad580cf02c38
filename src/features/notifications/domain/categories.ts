import type { Schemas } from '@/shared/api';

export type NotificationCategory = Schemas['NotificationCategory'];

export const NOTIFICATION_CATEGORIES = [
  'budget',
  'digest',
  'schedule',
  'reminders',
  'recalls',
] as const satisfies readonly NotificationCategory[];
