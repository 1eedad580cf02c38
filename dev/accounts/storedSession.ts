import type { SecureStorage } from '@/shared/ports';
import { SessionStore } from '@/shared/session/sessionStore';
import type { SessionGrant } from '@/shared/session/sessionStore';

import { createFakeKeyValueStore } from '../storage.fake';

/** Stores `grant` as the app does after a sign-in. */
export function saveSession(secureStorage: SecureStorage, grant: SessionGrant): Promise<void> {
  return new SessionStore({ secureStorage, clock: Date }).save(grant);
}

/** Returns the secure storage of a device that is signed in with `grant`. */
export async function buildSecureEntries(
  grant: SessionGrant,
): Promise<Record<string, string | null>> {
  const store = createFakeKeyValueStore();
  await saveSession(store, grant);
  return store.getMany(await store.getAllKeys());
}
