import type { Change } from '@/shared/domain/changes';
import type { EntityName, EntityRows, Row } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { createId } from '@/shared/domain/ids';
import { flattenRows } from '@/shared/sync/engine/syncApi';
import { mergeChange } from '@/shared/sync/local/mergeChange';
import { buildDefaultFields } from '@/shared/sync/local/rowDefaults';
import { RowIndex } from '@/shared/sync/local/rowIndex';
import { stampChanges } from '@/shared/sync/local/stampChanges';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_HOME_ID = '00000000-0000-4000-8000-000000000002';

const AUTHOR = { userId: TEST_USER_ID, homeId: TEST_HOME_ID };
const DATE = '2026-10-01';
const INSTANT = `${DATE}T12:00:00Z`;

/** A value for each field that has no default. */
const REQUIRED_FIELDS: { [Entity in EntityName]: Partial<Row<Entity>> } = {
  home: { id: TEST_HOME_ID, name: 'Maple Street', units: 'imperial', currency: 'USD' },
  room: { name: 'Kitchen' },
  project: { name: 'Kitchen remodel', templateKey: 'kitchen', startDate: DATE },
  phase: { projectId: 'project', name: 'Demolition', order: 0, durationDays: 5 },
  item: { projectId: 'project', name: 'Sink' },
  professional: { name: 'Plumber' },
  laborEntry: { projectId: 'project', name: 'Plumbing' },
  laborPayment: { projectId: 'project', laborEntryId: 'laborEntry', name: 'Deposit', amount: 0 },
  expense: { projectId: 'project', kind: 'material', amount: 0, date: DATE },
  budgetAlert: { projectId: 'project', kind: 'total', thresholdAmount: 0 },
  task: { projectId: 'project', title: 'Book the dumpster' },
  note: { projectId: 'project', updatedAt: INSTANT },
  fileDoc: { name: 'receipt.pdf', mime: 'application/pdf', createdAt: INSTANT },
  board: { name: 'Ideas' },
  inspirationPin: { boardId: 'board', kind: 'url', createdAt: INSTANT },
  dateProposal: { projectId: 'project', phaseId: 'phase', newStart: DATE, newEnd: DATE },
  recordEntry: { kind: 'purchase', name: 'Sink' },
  reminder: { title: 'Change the filter', intervalDays: 90, nextDue: DATE },
  reminderCompletion: { reminderId: 'reminder', date: DATE },
};

/** A complete row with a random id. A required parent id defaults to the parent's entity name. */
export function buildRow<Entity extends EntityName>(
  entity: Entity,
  fields: Partial<Row<Entity>> = {},
): Row<Entity> {
  return {
    ...buildDefaultFields(entity, { userId: TEST_USER_ID, createdAt: INSTANT }),
    id: createId(),
    homeId: TEST_HOME_ID,
    revision: 1,
    timestamps: {},
    ...REQUIRED_FIELDS[entity],
    ...fields,
  } as Row<Entity>;
}

/** A reader of `rows` after `changes`, with the app's own merge and indexes and no storage. */
export function createHomeReader(
  rows: EntityRows = {},
  changes: readonly Change[] = [],
): HomeReader {
  const index = new RowIndex();
  flattenRows(rows).forEach(entityRow => index.setRow(entityRow.row.id, entityRow));
  const edit = stampChanges(changes, id => index.findStoredRow(id), AUTHOR, Date.now());
  for (const change of edit.changes) {
    index.setRow(change.id, mergeChange(index.findStoredRow(change.id), change, AUTHOR));
  }
  return index;
}
