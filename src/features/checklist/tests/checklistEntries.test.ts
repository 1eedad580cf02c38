import { computeSchedule, createOrderTimingLookup } from '@/features/schedule';
import type { Item, Phase } from '@/shared/domain/entities';

import { buildRow } from '../../../../dev/testing/rows';
import {
  countItemsByStatus,
  deriveChecklistEntries,
  type StatusFilter,
} from '../domain/checklistEntries';

function listLabels(
  itemFields: Partial<Item>[],
  filter: StatusFilter = 'all',
  firstPhaseStatus: Phase['status'] = 'pending',
): string[] {
  const schedule = computeSchedule('2026-10-01', [
    buildRow('phase', { id: 'first', name: 'First', order: 0, status: firstPhaseStatus }),
    buildRow('phase', { id: 'second', name: 'Second', order: 1 }),
  ]);
  const items = itemFields.map(fields => buildRow('item', fields));
  const getOrderTiming = createOrderTimingLookup(schedule, '2026-09-01');
  return deriveChecklistEntries(items, schedule, getOrderTiming, filter).map(entry =>
    entry.type === 'item' ? entry.item.name : `# ${entry.phase?.name ?? 'Unassigned'}`,
  );
}

const DUMPSTER = { name: 'Dumpster', phaseId: 'first' };
const SINK = { name: 'Sink', phaseId: 'second' };

it('groups items by phase in schedule order', () => {
  expect(listLabels([SINK, DUMPSTER])).toEqual(['# First', 'Dumpster', '# Second', 'Sink']);
});

it('sorts the items of a phase by order-by date', () => {
  const labels = listLabels([
    { name: 'Paint', phaseId: 'first', category: 'paint' },
    { name: 'Vanity', phaseId: 'first', category: 'cabinetry' },
    { name: 'Door', phaseId: 'first', leadTimeDays: 21 },
  ]);

  expect(labels).toEqual(['# First', 'Vanity', 'Door', 'Paint']);
});

it('sorts items with the same order-by date by name', () => {
  expect(listLabels([{ ...SINK, name: 'Trap' }, SINK])).toEqual(['# Second', 'Sink', 'Trap']);
});

it.each([null, 'deleted'])('lists an item with phaseId %s as unassigned', phaseId => {
  const labels = listLabels([{ name: 'Mirror', phaseId }, SINK]);

  expect(labels).toEqual(['# Second', 'Sink', '# Unassigned', 'Mirror']);
});

it('omits the items and phases that the status filter excludes', () => {
  const labels = listLabels([DUMPSTER, { ...SINK, status: 'shipped' }], 'shipped');

  expect(labels).toEqual(['# Second', 'Sink']);
});

it('lists a finished phase last', () => {
  const labels = listLabels([{ ...DUMPSTER, status: 'installed' }, SINK], 'all', 'done');

  expect(labels).toEqual(['# Second', 'Sink', '# First', 'Dumpster']);
});

it('keeps the position of a finished phase that has an unordered item', () => {
  expect(listLabels([DUMPSTER, SINK], 'all', 'done')[0]).toBe('# First');
});

it('counts items by status', () => {
  const statuses = ['to_order', 'to_order', 'shipped'] as const;

  expect(countItemsByStatus(statuses.map(status => buildRow('item', { status })))).toEqual({
    all: 3,
    to_order: 2,
    ordered: 0,
    shipped: 1,
    delivered: 0,
    installed: 0,
  });
});
