import { deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import type { FileDoc, RecordEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

function isShownByEntry(file: FileDoc, entry: RecordEntry): boolean {
  return (
    file.id === entry.receiptFileId || (file.itemId !== null && file.itemId === entry.sourceId)
  );
}

/**
 * Deletes the files that only `entry` shows, and that `nextEntry` does not. Without a project they
 * are in no Files tab, so they would use up storage out of the user's reach.
 */
function buildOrphanDeletions(
  reader: HomeReader,
  entry: RecordEntry,
  nextEntry?: RecordEntry,
): Change[] {
  const otherEntries = reader.listRows('recordEntry').filter(({ id }) => id !== entry.id);
  const remainingEntries = nextEntry ? [...otherEntries, nextEntry] : otherEntries;
  return reader
    .listRowsBy('fileDoc', 'projectId', null)
    .filter(file => isShownByEntry(file, entry))
    .filter(file => !remainingEntries.some(remaining => isShownByEntry(file, remaining)))
    .map(file => deleteRow('fileDoc', file.id));
}

export function buildReceiptRemoval(reader: HomeReader, entry: RecordEntry): Change[] {
  return [
    updateRow('recordEntry', entry.id, { receiptFileId: null }),
    ...buildOrphanDeletions(reader, entry, { ...entry, receiptFileId: null }),
  ];
}

export function buildEntryDeletion(reader: HomeReader, entry: RecordEntry): Change[] {
  return [deleteRow('recordEntry', entry.id), ...buildOrphanDeletions(reader, entry)];
}
