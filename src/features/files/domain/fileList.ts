import type { FileDoc, FileKind } from '@/shared/domain/entities';

export const FILE_KINDS = [
  'receipt',
  'warranty',
  'manual',
  'permit',
  'damage',
  'other',
] as const satisfies readonly FileKind[];

export function sortNewestFirst<Row extends { id: string; createdAt: string }>(
  rows: readonly Row[],
): Row[] {
  return rows
    .map(row => ({ row, time: Date.parse(row.createdAt) }))
    .sort((a, b) => b.time - a.time || (a.row.id < b.row.id ? -1 : 1))
    .map(({ row }) => row);
}

export interface FileGroup {
  kind: FileKind;
  files: FileDoc[];
}

/** Omits the kinds that have no file. */
export function groupFilesByKind(files: readonly FileDoc[]): FileGroup[] {
  const sortedFiles = sortNewestFirst(files);
  return FILE_KINDS.map(kind => ({
    kind,
    files: sortedFiles.filter(file => file.kind === kind),
  })).filter(group => group.files.length > 0);
}
