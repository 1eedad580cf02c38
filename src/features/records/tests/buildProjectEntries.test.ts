import { deleteRow, updateRow } from '@/shared/domain/changes';
import type { EntityRows, Item, RecordEntry } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildProjectEntries } from '../application/buildProjectEntries';
import { deriveEntryId } from '../domain/recordSources';

const DATE = '2027-01-11';
const PROJECT = buildRow('project', { id: 'project', roomIds: ['kitchen'] });
const SINK = buildRow('item', { status: 'installed', estCost: 300_000 });
const PLUMBER = buildRow('professional', { trade: 'Plumber', phone: '555 0100' });

function listEntries(rows: EntityRows, project = PROJECT): readonly RecordEntry[] {
  const changes = buildProjectEntries(createHomeReader(rows), project, DATE);
  return createHomeReader(rows, changes).listRows('recordEntry');
}

function copyItem(fields: Partial<Item>, rows: EntityRows = {}): RecordEntry | undefined {
  return listEntries({ ...rows, item: [{ ...SINK, ...fields }] })[0];
}

describe('items', () => {
  it('leaves out an item that was only planned', () => {
    expect(copyItem({ status: 'to_order' })).toBeUndefined();
  });

  it('records a paint color even if its item was never marked as ordered', () => {
    const entry = copyItem({ status: 'to_order', category: 'paint', paintColor: 'Sea Glass' });

    expect(entry).toMatchObject({ kind: 'paint', paintColor: 'Sea Glass' });
  });

  it('never records an estimate as the price', () => {
    expect(copyItem({})?.price).toBeNull();
  });

  it('prefers the agreed price to a deposit', () => {
    const expense = [buildRow('expense', { itemId: SINK.id, amount: 100_000 })];

    expect(copyItem({ actualCost: 280_000 }, { expense })?.price).toBe(280_000);
  });

  it('prices an unpriced item by its expenses less refunds', () => {
    const expense = [90_000, -15_000].map(amount =>
      buildRow('expense', { itemId: SINK.id, amount }),
    );

    expect(copyItem({}, { expense })?.price).toBe(75_000);
  });

  it('links the receipt of an expense', () => {
    const receipt = buildRow('fileDoc');
    const expense = [buildRow('expense', { itemId: SINK.id, receiptFileId: receipt.id })];

    expect(copyItem({}, { expense, fileDoc: [receipt] })?.receiptFileId).toBe(receipt.id);
  });

  it('keeps the decisions about recalls', () => {
    const decisions = { recallStatus: 'confirmed' as const, dismissedRecallNumbers: ['18013'] };

    expect(copyItem(decisions)).toMatchObject(decisions);
  });

  it.each([
    [['kitchen'], 'kitchen'],
    [['kitchen', 'pantry'], null],
  ])('gives an item without a room in %j the room %s', (roomIds, expectedRoomId) => {
    const [entry] = listEntries({ item: [SINK] }, { ...PROJECT, roomIds });

    expect(entry?.roomId).toBe(expectedRoomId);
  });
});

describe('professionals', () => {
  it('leaves out one who did not work on the project', () => {
    expect(listEntries({ professional: [PLUMBER] })).toEqual([]);
  });

  it('records what was paid through their labor entry', () => {
    const labor = buildRow('laborEntry', { professionalId: PLUMBER.id });
    const expense = [buildRow('expense', { laborEntryId: labor.id, amount: 900_000 })];

    expect(listEntries({ professional: [PLUMBER], laborEntry: [labor], expense })).toMatchObject([
      { kind: 'professional', trade: 'Plumber', phone: '555 0100', price: 900_000, date: DATE },
    ]);
  });
});

describe('completing again', () => {
  const rows = { item: [SINK] };
  const entryId = deriveEntryId(PROJECT.id, SINK.id);
  const completion = buildProjectEntries(createHomeReader(rows), PROJECT, DATE);

  it('has nothing to create', () => {
    expect(buildProjectEntries(createHomeReader(rows, completion), PROJECT, DATE)).toEqual([]);
  });

  it('overwrites no edit', () => {
    const edit = updateRow('recordEntry', entryId, { name: 'Farmhouse sink' });
    const reader = createHomeReader(rows, [...completion, edit, ...completion]);

    expect(reader.listRows('recordEntry')).toMatchObject([{ name: 'Farmhouse sink' }]);
  });

  it('restores no deleted entry', () => {
    const deletion = deleteRow('recordEntry', entryId);
    const reader = createHomeReader(rows, [...completion, deletion, ...completion]);

    expect(reader.listRows('recordEntry')).toEqual([]);
  });
});
