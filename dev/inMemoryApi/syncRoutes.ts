import type { Capabilities, EntityName } from '@/shared/domain/entities';
import { mergeChange, type Author } from '@/shared/sync/local/mergeChange';
import type { EntityRow, StampedChange } from '@/shared/sync/local/records';

import { HttpError, type StoredHome } from './routeTypes';
import { checkChange, checkProjectLimit } from './validation';

const CONTRACTOR_ENTITIES: readonly EntityName[] = [
  'home',
  'project',
  'phase',
  'task',
  'dateProposal',
];

export interface PushedMutation {
  id: string;
  changes: StampedChange[];
}

interface PushContext extends Author {
  capabilities: Capabilities;
  now: number;
}

/** A create may omit its timestamps, which then count as 0. */
function clampTimestamps(change: StampedChange, now: number): StampedChange {
  const timestamps = Object.keys(change.fields).map(field => [
    field,
    Math.min(change.timestamps?.[field] ?? 0, now),
  ]);
  return { ...change, timestamps: Object.fromEntries(timestamps) };
}

function applyMutation(
  rowsById: ReadonlyMap<string, EntityRow>,
  mutation: PushedMutation,
  revision: number,
  context: PushContext,
): Map<string, EntityRow> {
  const mergedRowsById = new Map(rowsById);
  try {
    for (const change of mutation.changes) {
      checkChange(change, mergedRowsById, context.capabilities);
      const current = mergedRowsById.get(change.id);
      const merged = mergeChange(current, clampTimestamps(change, context.now), context);
      if (merged && merged !== current) {
        mergedRowsById.set(change.id, { ...merged, row: { ...merged.row, revision } });
      }
    }
    checkProjectLimit(rowsById, mergedRowsById, context.capabilities.maxOpenProjects);
  } catch (error) {
    throw error instanceof HttpError ? new HttpError(error.status, error.code, mutation.id) : error;
  }
  return mergedRowsById;
}

/** Applies all of `mutations` or none, and returns every row that they name. */
export function pushMutations(
  home: StoredHome,
  mutations: PushedMutation[],
  context: PushContext,
): EntityRow[] {
  const newMutations = mutations.filter(({ id }) => !home.appliedMutationIds.has(id));
  if (newMutations.length > 0) {
    home.rowsById = newMutations.reduce(
      (rowsById, mutation) => applyMutation(rowsById, mutation, home.revision + 1, context),
      home.rowsById,
    );
    home.revision += 1;
    newMutations.forEach(({ id }) => home.appliedMutationIds.add(id));
  }
  const rowIds = new Set(mutations.flatMap(({ changes }) => changes.map(({ id }) => id)));
  return [...rowIds].flatMap(id => home.rowsById.get(id) ?? []);
}

export interface Page {
  rows: EntityRow[];
  revision: number;
  hasMore: boolean;
  isSnapshot: boolean;
}

/** A page ends on the revision of its `pageSize`th row, and so never splits a revision. */
export function readPage(home: StoredHome, since: number, pageSize: number): Page {
  const rows = [...home.rowsById.values()]
    .filter(({ row }) => row.revision > since)
    .sort((a, b) => a.row.revision - b.row.revision);
  const revision = rows[pageSize - 1]?.row.revision ?? home.revision;
  return {
    rows: rows.filter(({ row }) => row.revision <= revision),
    revision,
    hasMore: revision < home.revision,
    isSnapshot: false,
  };
}

export function readContractorSnapshot(home: StoredHome): Page {
  const rows = [...home.rowsById.values()].filter(
    ({ entity, row }) => CONTRACTOR_ENTITIES.includes(entity) && !row.deletedAt,
  );
  return { rows, revision: home.revision, hasMore: false, isSnapshot: true };
}
