import type { Capabilities, EntityName } from '@/shared/domain/entities';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import type { EntityRow, StampedChange } from '@/shared/sync/local/records';

import { HttpError } from './routeTypes';

const REFERENCE_FIELDS = ['projectId', 'phaseId', 'roomId', 'itemId', 'boardId', 'reminderId'];

const REQUIRED_CAPABILITIES: Partial<Record<EntityName, keyof Capabilities>> = {
  expense: 'canUseBudget',
  recordEntry: 'canStoreRecords',
};

type RowsById = ReadonlyMap<string, EntityRow>;

/** A subset of the server's checks, enough to produce each kind of refusal. */
export function checkChange(
  { entity, operation, id, fields }: StampedChange,
  rowsById: RowsById,
  capabilities: Capabilities,
): void {
  const hasLongName = typeof fields.name === 'string' && fields.name.length > MAX_NAME_LENGTH;
  if (hasLongName || (operation === 'create' && 'deletedAt' in fields)) {
    throw new HttpError(422, 'invalid_request');
  }
  if (operation === 'update' && !rowsById.has(id)) {
    throw new HttpError(404, 'row_not_found');
  }
  if (REFERENCE_FIELDS.some(field => fields[field] && !rowsById.has(String(fields[field])))) {
    throw new HttpError(422, 'invalid_reference');
  }
  const capability = REQUIRED_CAPABILITIES[entity];
  if (capability && !capabilities[capability]) {
    throw new HttpError(402, `${entity === 'expense' ? 'budget' : 'records'}_locked`);
  }
}

function countOpenProjects(rowsById: RowsById): number {
  return [...rowsById.values()].filter(
    ({ entity, row }) =>
      entity === 'project' && !row.deletedAt && ['planning', 'active'].includes(String(row.status)),
  ).length;
}

export function checkProjectLimit(before: RowsById, after: RowsById, limit: number | null): void {
  if (limit !== null && countOpenProjects(after) > Math.max(limit, countOpenProjects(before))) {
    throw new HttpError(402, 'project_limit');
  }
}
