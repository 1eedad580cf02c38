import { computeSchedule, createOrderTimingLookup } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';

import { buildRow } from '../../../../dev/testing/rows';
import { getItemSignal, type ItemSignal } from '../domain/itemSignal';

const SCHEDULE = computeSchedule('2026-11-01', [buildRow('phase', { id: 'cabinets' })]);

function getCabinetSignal(today: string, fields: Partial<Item> = {}): ItemSignal {
  const item = buildRow('item', { phaseId: 'cabinets', category: 'cabinetry', ...fields });
  return getItemSignal(item, createOrderTimingLookup(SCHEDULE, today)(item));
}

it('is not late on the order-by date', () => {
  expect(getCabinetSignal('2026-09-03')).toEqual({
    kind: 'orderBy',
    date: '2026-09-03',
    isDueSoon: true,
  });
});

it('is late from the day after the order-by date', () => {
  expect(getCabinetSignal('2026-09-04')).toEqual({ kind: 'orderLate', dayCount: 1 });
});

it('is not due soon 15 days before the order-by date', () => {
  expect(getCabinetSignal('2026-08-19')).toMatchObject({ isDueSoon: false });
});

it('shows the status of an ordered item after its order-by date', () => {
  expect(getCabinetSignal('2026-10-01', { status: 'ordered' })).toEqual({ kind: 'status' });
});

it('counts the days by which a delivery misses the start of its phase', () => {
  const signal = getCabinetSignal('2026-10-01', {
    status: 'shipped',
    deliveryEstimate: '2026-11-05',
  });

  expect(signal).toEqual({ kind: 'arrivalLate', dayCount: 4 });
});

it('shows the status of an item without a phase', () => {
  expect(getCabinetSignal('2026-10-01', { phaseId: null })).toEqual({ kind: 'status' });
});
