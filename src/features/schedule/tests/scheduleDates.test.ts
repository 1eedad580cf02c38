import { sortPhases } from '../domain/schedule';
import { computeOrderByDate, computePhaseDates } from '../domain/scheduleDates';

describe('computePhaseDates', () => {
  it('starts each phase the day after the previous one ends', () => {
    const phases = [
      { durationDays: 4, lagDays: 0 },
      { durationDays: 1, lagDays: 0 },
    ];

    expect(computePhaseDates('2026-10-01', phases)).toEqual([
      { startDate: '2026-10-01', endDate: '2026-10-04' },
      { startDate: '2026-10-05', endDate: '2026-10-05' },
    ]);
  });

  it('leaves lagDays idle before a phase', () => {
    const phases = [
      { durationDays: 4, lagDays: 0 },
      { durationDays: 2, lagDays: 3 },
    ];

    expect(computePhaseDates('2026-10-01', phases)[1].startDate).toBe('2026-10-08');
  });

  it('starts the first phase on the project start whatever its lag', () => {
    const [first] = computePhaseDates('2026-10-01', [{ durationDays: 4, lagDays: 3 }]);

    expect(first.startDate).toBe('2026-10-01');
  });
});

describe('computeOrderByDate', () => {
  it('subtracts the lead time and three buffer days', () => {
    expect(computeOrderByDate('2026-11-01', 56)).toBe('2026-09-03');
  });
});

describe('sortPhases', () => {
  it('breaks a tie in order by id', () => {
    const phases = [
      { id: 'c', order: 1 },
      { id: 'b', order: 1 },
      { id: 'z', order: 0 },
    ];

    expect(sortPhases(phases).map(phase => phase.id)).toEqual(['z', 'b', 'c']);
  });
});
