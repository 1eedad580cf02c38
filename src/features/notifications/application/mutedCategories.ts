import type { KeyValueStore } from '@/shared/ports';

import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '../domain/categories';

function getKey(category: NotificationCategory): string {
  return `notifications.v1.muted.${category}`;
}

export async function readMutedCategories(store: KeyValueStore): Promise<NotificationCategory[]> {
  const values = await store.getMany(NOTIFICATION_CATEGORIES.map(getKey));
  return NOTIFICATION_CATEGORIES.filter(category => values[getKey(category)] === 'true');
}

export function writeCategoryMuted(
  store: KeyValueStore,
  category: NotificationCategory,
  isMuted: boolean,
): Promise<void> {
  return store.setItem(getKey(category), String(isMuted));
}
