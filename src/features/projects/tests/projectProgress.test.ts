import { computeSchedule } from '@/features/schedule';

import { buildRow } from '../../../../dev/testing/rows';
import { computeProjectProgress } from '../domain/projectProgress';

const SCHEDULE = computeSchedule('2026-10-01', [
  buildRow('phase', { name: 'Demolition', order: 0, status: 'done' }),
  buildRow('phase', { name: 'Rough-in', order: 1, status: 'in_progress' }),
  buildRow('phase', { name: 'Drywall', order: 2 }),
]);

it('counts the start date as day 1', () => {
  expect(computeProjectProgress(SCHEDULE, '2026-10-01')).toMatchObject({
    dayNumber: 1,
    dayCount: 15,
  });
});

it('selects the current and next phases by status, whatever the date', () => {
  expect(computeProjectProgress(SCHEDULE, '2026-12-01')).toMatchObject({
    currentPhase: { name: 'Rough-in' },
    nextPhase: { name: 'Drywall' },
  });
});
