import { getLeadTimeDays } from '../domain/leadTimes';
import {
  computeEarliestFeasibleStart,
  countDaysLate,
  createOrderTimingLookup,
} from '../domain/orderDates';
import { createSchedule } from './fixtures';

const schedule = createSchedule('2026-10-01', [{ durationDays: 31 }, {}]);
const cabinets = { phaseId: 'b', category: 'cabinetry', status: 'to_order' } as const;

describe('getLeadTimeDays', () => {
  it('uses the category default without an override', () => {
    expect(getLeadTimeDays({ category: 'countertop', leadTimeDays: null })).toBe(21);
  });

  it('keeps an override of zero', () => {
    expect(getLeadTimeDays({ category: 'countertop', leadTimeDays: 0 })).toBe(0);
  });
});

describe('createOrderTimingLookup', () => {
  const getOrderTiming = createOrderTimingLookup(schedule, '2026-09-01');

  it('works backward from the start of the item’s phase', () => {
    expect(getOrderTiming(cabinets)).toMatchObject({
      orderByDate: '2026-09-03',
      daysUntilOrderBy: 2,
    });
  });

  it('computes once for items with the same phase and lead time', () => {
    const madeToOrder = { ...cabinets, category: 'other', leadTimeDays: 56 } as const;

    expect(getOrderTiming(madeToOrder)).toBe(getOrderTiming(cabinets));
  });

  it('has no timing for an item whose phase was deleted', () => {
    expect(getOrderTiming({ ...cabinets, phaseId: 'deleted' })).toBeNull();
  });
});

describe('countDaysLate', () => {
  it.each([
    ['to_order', '2026-09-03', 0],
    ['to_order', '2026-09-05', 2],
    ['ordered', '2026-09-05', 0],
  ] as const)('for status %s on %s is %i', (status, today, expected) => {
    const item = { ...cabinets, status };

    expect(countDaysLate(item, createOrderTimingLookup(schedule, today)(item))).toBe(expected);
  });
});

describe('computeEarliestFeasibleStart', () => {
  it('is the start on which the tightest item is due today', () => {
    const lumber = { ...cabinets, phaseId: 'a', category: 'lumber' } as const;

    expect(computeEarliestFeasibleStart(schedule, [lumber, cabinets], '2026-09-10')).toBe(
      '2026-10-08',
    );
  });

  it('ignores items that are already ordered', () => {
    const ordered = { ...cabinets, status: 'ordered' } as const;

    expect(computeEarliestFeasibleStart(schedule, [ordered], '2026-09-10')).toBeNull();
  });
});
