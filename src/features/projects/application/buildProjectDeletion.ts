import { deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

/**
 * Deleting a project hides its files but not its Records entries, so the files that an entry shows
 * (its receipt, and those of its source item) move to the home first.
 */
export function buildProjectDeletion(reader: HomeReader, projectId: string): Change[] {
  const entries = reader.listRows('recordEntry');
  const receiptIds = new Set(entries.flatMap(entry => entry.receiptFileId ?? []));
  const sourceIds = new Set(entries.flatMap(entry => entry.sourceId ?? []));
  const recordedFiles = reader
    .listRowsBy('fileDoc', 'projectId', projectId)
    .filter(({ id, itemId }) => receiptIds.has(id) || (itemId !== null && sourceIds.has(itemId)));
  return [
    ...recordedFiles.map(({ id }) => updateRow('fileDoc', id, { projectId: null })),
    deleteRow('project', projectId),
  ];
}
