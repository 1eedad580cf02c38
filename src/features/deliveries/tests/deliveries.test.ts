import type { Change } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildCheckIn, buildReplacement } from '../application/buildCheckInChanges';
import { listDeliveries, listOpenReturns } from '../domain/deliveries';

const TODAY = '2027-01-11';

function createReader(items: Partial<Item>[], changes: Change[] = []) {
  const project = buildRow('project', { id: 'project' });
  return createHomeReader(
    { project: [project], item: items.map(fields => buildRow('item', fields)) },
    changes,
  );
}

describe('listDeliveries', () => {
  it('groups items in transit by arrival, with undated ones last', () => {
    const estimates = [null, '2027-01-19', '2027-01-18', '2027-01-11', '2027-01-10'];
    const reader = createReader(
      estimates.map(deliveryEstimate => ({ status: 'shipped', deliveryEstimate })),
    );

    expect(listDeliveries(reader, TODAY).map(delivery => delivery.group)).toEqual([
      'overdue',
      'today',
      'week',
      'later',
      'undated',
    ]);
  });

  it('omits items that are unordered or on site', () => {
    const reader = createReader([{ status: 'to_order' }, { status: 'delivered' }]);

    expect(listDeliveries(reader, TODAY)).toEqual([]);
  });
});

describe('listOpenReturns', () => {
  it('keeps an item until the day of its deadline', () => {
    const reader = createReader(
      ['2027-01-10', TODAY].map(returnDeadline => ({ status: 'delivered', returnDeadline })),
    );

    expect(listOpenReturns(reader, TODAY).map(delivery => delivery.date)).toEqual([TODAY]);
  });
});

describe('buildCheckIn', () => {
  const checkIn = { receivedQuantity: 12, damagedQuantity: 1, returnDeadline: '2027-02-10' };

  it('records the counts and marks the item delivered', () => {
    const item = buildRow('item', { status: 'shipped', quantity: 14 });

    expect(
      createReader([item], [buildCheckIn(item, checkIn)]).getRow('item', item.id),
    ).toMatchObject({ ...checkIn, missingQuantity: 2, status: 'delivered' });
  });

  it('keeps an installed item installed', () => {
    const item = buildRow('item', { status: 'installed', quantity: 14 });

    expect(buildCheckIn(item, checkIn)).toMatchObject({ fields: { status: 'installed' } });
  });
});

describe('buildReplacement', () => {
  const original = buildRow('item', { phaseId: 'phase', leadTimeDays: 9, estCost: 5000 });
  const reader = createReader([original], [buildReplacement(original, 'Replacement', 3)]);
  const [replacement] = reader.listRowsBy('item', 'replacesItemId', original.id);

  it('is to be ordered for the same phase with the same lead time', () => {
    expect(replacement).toMatchObject({
      status: 'to_order',
      phaseId: 'phase',
      leadTimeDays: 9,
      quantity: 3,
    });
  });

  it('adds nothing to the estimates', () => {
    expect(replacement.estCost).toBe(0);
  });
});
