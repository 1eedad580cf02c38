import type { LocalHome } from '../local/localHome';
import type { SyncApi } from './syncApi';

export interface PullResult {
  isFirstDownload: boolean;
  hasAccessChanged: boolean;
}

/** Downloads every change since the replica's cursor, one stored page at a time. */
export async function pullHome(home: LocalHome, api: SyncApi): Promise<PullResult> {
  const { replica } = home;
  if (!replica.cursor) {
    // Removes what an unreadable replica or an interrupted reset left in storage.
    await replica.clear();
  }
  const isFirstDownload = !home.isDownloaded;
  for (;;) {
    const page = await api.pullPage(home.id, replica.cursor?.revision ?? 0);
    if (replica.cursor && replica.cursor.accessVersion !== page.accessVersion) {
      await replica.clear();
      return { ...(await pullHome(home, api)), hasAccessChanged: true };
    }
    if (page.isSnapshot) {
      await replica.retainRows(page.rows);
    }
    await replica.saveRows(page.rows, {
      revision: page.revision,
      accessVersion: page.accessVersion,
      isDownloaded: home.isDownloaded || !page.hasMore,
    });
    if (!page.hasMore) {
      return { isFirstDownload, hasAccessChanged: false };
    }
  }
}
