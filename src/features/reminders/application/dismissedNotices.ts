import type { KeyValueStore } from '@/shared/ports';

const KEY_PREFIX = 'reminders.v1.dismissed.';

export async function readDismissedNoticeIds(store: KeyValueStore): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX)).map(key => key.slice(KEY_PREFIX.length));
}

export function dismissNotice(store: KeyValueStore, noticeId: string): Promise<void> {
  return store.setItem(KEY_PREFIX + noticeId, 'true');
}
