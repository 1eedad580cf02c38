import type { KeyValueStore, LocalNotification } from '@/shared/ports';

// An id is claimed in memory before storage is read, so that overlapping calls cannot both win it.
const claimedIdsByStore = new WeakMap<KeyValueStore, Set<string>>();

function getKey(notificationId: string): string {
  return `notifications.v1.seen.${notificationId}`;
}

/** Records each id in `store`, and returns the notifications whose id was not recorded before. */
export async function claimNotifications(
  store: KeyValueStore,
  notifications: readonly LocalNotification[],
): Promise<LocalNotification[]> {
  const claimedIds = claimedIdsByStore.get(store) ?? new Set<string>();
  claimedIdsByStore.set(store, claimedIds);
  const candidates = notifications.filter(({ id }) => !claimedIds.has(id));
  candidates.forEach(({ id }) => claimedIds.add(id));

  const unseen: LocalNotification[] = [];
  for (const notification of candidates) {
    if ((await store.getItem(getKey(notification.id))) === null) {
      await store.setItem(getKey(notification.id), 'true');
      unseen.push(notification);
    }
  }
  return unseen;
}
