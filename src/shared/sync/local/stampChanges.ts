import { deleteRow } from '@/shared/domain/changes';
import type { Change } from '@/shared/domain/changes';

import { mergeChange } from './mergeChange';
import type { Author } from './mergeChange';
import type { EntityRow, FieldValues, StampedChange, UntypedRow } from './records';

export interface StampedEdit {
  changes: StampedChange[];
  /** The changes that revert this edit, in the order in which to apply them. */
  undoChanges: Change[];
}

function getDefinedFields(change: Change, now: number): FieldValues {
  if (change.operation === 'delete') {
    return { deletedAt: new Date(now).toISOString() };
  }
  return Object.fromEntries(
    Object.entries(change.fields).filter(([, value]) => value !== undefined),
  );
}

function stampChange(change: Change, row: UntypedRow | undefined, now: number): StampedChange {
  const fields = getDefinedFields(change, now);
  return {
    entity: change.entity,
    operation: change.operation === 'create' ? 'create' : 'update',
    id: change.id,
    fields,
    // Exceeding the replaced value's timestamp makes the edit win even when the clock is behind.
    timestamps: Object.fromEntries(
      Object.keys(fields).map(field => [field, Math.max(now, (row?.timestamps[field] ?? 0) + 1)]),
    ),
  };
}

function invertChange({ entity, id, fields }: StampedChange, row: UntypedRow | undefined): Change {
  if (!row) {
    return deleteRow(entity, id);
  }
  const previousFields = Object.fromEntries(Object.keys(fields).map(field => [field, row[field]]));
  return { operation: 'update', entity, id, fields: previousFields } as Change;
}

/** Timestamps `changes` in order, leaving out empty updates and creates of existing rows. */
export function stampChanges(
  changes: readonly Change[],
  findRow: (id: string) => EntityRow | undefined,
  author: Author,
  now: number,
): StampedEdit {
  const edit: StampedEdit = { changes: [], undoChanges: [] };
  const editedRows = new Map<string, EntityRow | undefined>();
  for (const change of changes) {
    const current = editedRows.get(change.id) ?? findRow(change.id);
    const stampedChange = stampChange(change, current?.row, now);
    const isCreate = change.operation === 'create';
    if (isCreate ? current : Object.keys(stampedChange.fields).length === 0) {
      continue;
    }
    edit.changes.push(stampedChange);
    if (isCreate || current) {
      edit.undoChanges.push(invertChange(stampedChange, current?.row));
    }
    editedRows.set(change.id, mergeChange(current, stampedChange, author));
  }
  edit.undoChanges.reverse();
  return edit;
}
