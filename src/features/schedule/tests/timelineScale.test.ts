import { createTimelineScale, getTodayFraction, listTickDates } from '../domain/timelineScale';
import { createSchedule } from './fixtures';

const schedule = createSchedule('2027-01-01', [{ durationDays: 50 }]);
const scale = createTimelineScale(schedule, schedule);

it('stays fixed while a longer schedule fits in the margin', () => {
  const longer = createSchedule('2027-01-01', [{ durationDays: 55 }]);

  expect(createTimelineScale(longer, schedule, 0.2)).toEqual(
    createTimelineScale(schedule, schedule, 0.2),
  );
});

it('puts the today line in the middle of its day', () => {
  expect(getTodayFraction(scale, '2027-01-26')).toBeCloseTo(25.5 / 50);
});

it.each(['2026-12-31', '2027-02-20'])('has no today line on %s, outside the scale', today => {
  expect(getTodayFraction(scale, today)).toBeNull();
});

it('spaces ticks by whole weeks', () => {
  expect(listTickDates(scale, 4)).toEqual(['2027-01-01', '2027-01-15', '2027-01-29', '2027-02-12']);
});
