import rowDefaults from '@/shared/api/generated/rowDefaults.json';
import type { EntityName, FileDoc, InspirationPin } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { toPathSegment } from './archivePaths';

/** Read from the generated API data, so that a new entity is exported without a change here. */
export const ENTITY_NAMES = Object.keys(rowDefaults) as EntityName[];

const SYNC_FIELD_NAMES = new Set(['revision', 'timestamps', 'deletedAt', 'baseHash']);

export interface ArchiveFile {
  row: FileDoc | InspirationPin;
  /** Null for a photo without a title. */
  name: string | null;
  directory: string;
}

export function serializeRows(rows: readonly object[]): string {
  return JSON.stringify(rows, (key, value) => (SYNC_FIELD_NAMES.has(key) ? undefined : value), 2);
}

function buildDirectory(rootDirectory: string, parent: { name: string } | undefined): string {
  return parent ? `${rootDirectory}/${toPathSegment(parent.name)}` : rootDirectory;
}

/** Lists the documents by project, then the inspiration photos by board. */
export function listArchiveFiles(reader: HomeReader): ArchiveFile[] {
  const documents = reader.listRows('fileDoc').map(row => ({
    row,
    name: row.name,
    directory: buildDirectory('files', reader.getRow('project', row.projectId ?? '')),
  }));
  const photos = reader.listRows('board').flatMap(board =>
    reader
      .listRowsBy('inspirationPin', 'boardId', board.id)
      .filter(row => row.kind === 'photo')
      .map(row => ({ row, name: row.title, directory: buildDirectory('inspiration', board) })),
  );
  return [...documents, ...photos];
}
