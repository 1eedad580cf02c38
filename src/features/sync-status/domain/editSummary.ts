import type { EntityName } from '@/shared/domain/entities';
import type { StampedChange } from '@/shared/sync';

const MAX_NAME_LENGTH_SHOWN = 60;

export type EditAction = 'created' | 'updated' | 'deleted' | 'restored';

export interface EditSummary {
  action: EditAction;
  entity: EntityName;
  name: string | null;
  /** The fields that an update changed. */
  fieldNames: string[];
  otherChangeCount: number;
}

type FindRow = (id: string) => Record<string, unknown> | undefined;

function getAction({ operation, fields }: StampedChange): EditAction {
  if (operation === 'create') return 'created';
  if (fields.deletedAt === undefined) return 'updated';
  return fields.deletedAt === null ? 'restored' : 'deleted';
}

function getName(row: Record<string, unknown>): string | null {
  const text = row.name ?? row.title ?? row.description ?? row.body;
  const [firstLine] = typeof text === 'string' ? text.trim().split('\n') : [];
  if (!firstLine) return null;
  const isTooLong = firstLine.length > MAX_NAME_LENGTH_SHOWN;
  return isTooLong ? `${firstLine.slice(0, MAX_NAME_LENGTH_SHOWN)}…` : firstLine;
}

/** Describes a mutation by its project change if it has one, and otherwise by its first change. */
export function summarizeEdit(
  changes: readonly StampedChange[],
  findRow: FindRow,
): EditSummary | null {
  const change = changes.find(({ entity }) => entity === 'project') ?? changes[0];
  if (!change) return null;
  const action = getAction(change);
  return {
    action,
    entity: change.entity,
    name: getName({ ...findRow(change.id), ...change.fields }),
    fieldNames: action === 'updated' ? Object.keys(change.fields) : [],
    otherChangeCount: changes.length - 1,
  };
}
