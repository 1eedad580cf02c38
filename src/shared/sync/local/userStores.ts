import type { DeviceStorage, KeyValueStore } from '@/shared/ports';

export interface UserStores {
  /** What the server also has. Cleared on sign-out. */
  replica: KeyValueStore;
  /** The outboxes and device-only rows. Kept on sign-out unless the user erases them. */
  edits: KeyValueStore;
  /** The features' own values. Kept and erased together with `edits`. */
  features: KeyValueStore;
}

export function openUserStores(storage: DeviceStorage, userId: string): UserStores {
  return {
    replica: storage.open(`replica-${userId}`),
    edits: storage.open(`edits-${userId}`),
    features: storage.open(`features-${userId}`),
  };
}
