import type { SyncEngine } from '@/shared/sync';

import { isFileDoc, type ContentRow } from '../domain/fileContent';
import type { ContentStore, LocalCopy } from './contentStore';

/** An import without a row is the only copy, and its row returns if the user is invited again. */
export const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function findVisibleRow({ data }: SyncEngine, copy: LocalCopy): ContentRow | undefined {
  const reader = data.listHomes().find(({ id }) => id === copy.homeId)?.reader;
  return reader?.getRow('fileDoc', copy.rowId) ?? reader?.getRow('inspirationPin', copy.rowId);
}

/** False after a sign-in or an access change, when a row may only be waiting for its download. */
function isHomeStateKnown({ data }: SyncEngine, homeId: string): boolean {
  return data.listings !== null && (!data.findListing(homeId) || data.getHome(homeId).isDownloaded);
}

/** Removes the downloads of rows that the user can no longer see, and resolves to their ids. */
export async function removeHiddenDownloads(
  engine: SyncEngine,
  contentStore: ContentStore,
): Promise<string[]> {
  const copies = (await contentStore.listCopies()).filter(
    copy =>
      copy.origin === 'download' &&
      isHomeStateKnown(engine, copy.homeId) &&
      !findVisibleRow(engine, copy),
  );
  for (const copy of copies) await contentStore.removeCopy(copy);
  return copies.map(copy => copy.rowId);
}

/** Removes each import that the server has. A file is then downloaded, so that it opens offline. */
export async function replaceUploadedImports(
  engine: SyncEngine,
  contentStore: ContentStore,
): Promise<void> {
  for (const copy of await contentStore.listCopies()) {
    const row = copy.origin === 'import' ? findVisibleRow(engine, copy) : undefined;
    if (!row?.storageKey) continue;
    await contentStore.removeCopy(copy);
    // A failed download is repeated when the user opens the file.
    if (isFileDoc(row)) await contentStore.loadOriginal(row).catch(() => undefined);
  }
}

/** Removes the imports of deleted and long-missing rows. Call it only when no Undo is pending. */
export async function removeAbandonedImports(
  engine: SyncEngine,
  contentStore: ContentStore,
): Promise<void> {
  for (const copy of await contentStore.listCopies()) {
    if (copy.origin !== 'import' || !isHomeStateKnown(engine, copy.homeId)) continue;
    const home = engine.data.listHomes().find(({ id }) => id === copy.homeId);
    const row = home?.findStoredRow(copy.rowId)?.row;
    const isAbandoned = row
      ? Boolean(row.deletedAt)
      : (await contentStore.readAgeMs(copy)) > ORPHAN_RETENTION_MS;
    if (isAbandoned) await contentStore.removeCopy(copy);
  }
}
