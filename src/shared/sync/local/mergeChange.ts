import { buildDefaultFields } from './rowDefaults';
import type { EntityRow, StampedChange } from './records';

export interface Author {
  userId: string;
  homeId: string;
}

function buildRow({ entity, id, fields, timestamps }: StampedChange, author: Author): EntityRow {
  const createdAt = new Date(Math.min(...Object.values(timestamps))).toISOString();
  const row = {
    ...buildDefaultFields(entity, { userId: author.userId, createdAt }),
    id,
    homeId: author.homeId,
    revision: 0,
    ...fields,
    timestamps,
  };
  return { entity, row };
}

/** Predicts the server's merge: the latest timestamp wins per field, and a tie goes to `change`. */
export function mergeChange(
  current: EntityRow | undefined,
  change: StampedChange,
  author: Author,
): EntityRow | undefined {
  if (change.operation === 'create') {
    return current ?? buildRow(change, author);
  }
  if (!current) {
    return undefined;
  }
  const row = { ...current.row, timestamps: { ...current.row.timestamps } } as EntityRow['row'];
  for (const [field, timestamp] of Object.entries(change.timestamps)) {
    if (timestamp >= (row.timestamps[field] ?? 0)) {
      row[field] = change.fields[field];
      row.timestamps[field] = timestamp;
    }
  }
  return { entity: current.entity, row };
}
