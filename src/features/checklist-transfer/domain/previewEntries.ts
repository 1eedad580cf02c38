import type { ChecklistCsvError } from '@/features/checklist';

import type { ImportPreview, NameReference, PreviewRow } from './importPreview';

export type PreviewContent =
  | { type: 'error'; error: ChecklistCsvError }
  | { type: 'name'; kind: 'phases' | 'rooms'; reference: NameReference }
  | { type: 'row'; row: PreviewRow };

export interface PreviewHeading {
  type: 'heading';
  section: 'errors' | 'names' | 'additions' | 'duplicates';
  /** The rows that the heading selects or clears at once. */
  rows: PreviewRow[];
}

export type PreviewEntry = { key: string } & (
  PreviewHeading | (PreviewContent & { isFirst: boolean; isLast: boolean })
);

function listSection(
  section: PreviewHeading['section'],
  contents: PreviewContent[],
): PreviewEntry[] {
  const rows = contents.flatMap(content => (content.type === 'row' ? content.row : []));
  const entries = contents.map((content, index) => ({
    ...content,
    key: `${section}:${index}`,
    isFirst: index === 0,
    isLast: index === contents.length - 1,
  }));
  return entries.length > 0 ? [{ type: 'heading', key: section, section, rows }, ...entries] : [];
}

/** Flattens the preview into one virtualized list, with what needs attention first. */
export function listPreviewEntries(
  preview: ImportPreview,
  errors: readonly ChecklistCsvError[],
): PreviewEntry[] {
  const listRows = (isDuplicate: boolean): PreviewContent[] =>
    preview.rows.filter(row => row.isDuplicate === isDuplicate).map(row => ({ type: 'row', row }));
  return [
    ...listSection(
      'errors',
      errors.map(error => ({ type: 'error', error })),
    ),
    ...listSection('names', [
      ...preview.unknownPhases.map(
        reference => ({ type: 'name', kind: 'phases', reference }) as const,
      ),
      ...preview.unknownRooms.map(
        reference => ({ type: 'name', kind: 'rooms', reference }) as const,
      ),
    ]),
    ...listSection('duplicates', listRows(true)),
    ...listSection('additions', listRows(false)),
  ];
}
