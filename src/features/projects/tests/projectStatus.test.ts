import { computeSchedule } from '@/features/schedule';

import { buildRow } from '../../../../dev/testing/rows';
import { getUnarchivedStatus } from '../domain/projectStatus';

it.each([
  ['planning', 'pending', null],
  ['active', 'in_progress', null],
  ['completed', 'done', '2026-10-05T12:00:00Z'],
] as const)(
  'restores %s when the phase is %s and completedAt is %s',
  (expected, status, completedAt) => {
    const schedule = computeSchedule('2026-10-01', [buildRow('phase', { status })]);

    expect(getUnarchivedStatus({ completedAt }, schedule)).toBe(expected);
  },
);
