import type { Services } from '@/shared/ports';
import { SessionStore } from '@/shared/session';

import { openUserStores } from '../local/userStores';

/**
 * Deletes the signed-in user's replica and query cache, and keeps their unsent edits. Call it only
 * while no `DataProvider` is mounted; the next one downloads everything again.
 */
export async function resetDownloadedData(services: Services): Promise<void> {
  const sessionStore = new SessionStore(services);
  await sessionStore.restore();
  const { session } = sessionStore.state.getState();
  if (session) {
    await openUserStores(services.storage, session.user.id).replica.clear();
  }
}
