import type { SyncEngine } from '@/shared/sync';

/** True when the row is known to be deleted, discarded or no longer shared with this user. */
export function isContentObsolete({ data }: SyncEngine, homeId: string, rowId: string): boolean {
  const home = data.listHomes().find(({ id }) => id === homeId);
  const storedRow = home?.findStoredRow(rowId)?.row;
  if (storedRow) return Boolean(storedRow.deletedAt);
  // After a sign-in, a row may be missing only because its home is not downloaded yet.
  const isHomeGone = data.listings !== null && !data.findListing(homeId);
  return isHomeGone || Boolean(home?.isDownloaded);
}
