// Run by timeZones.test.ts in a child process, because Jest cannot change its own time zone.
import { computeOrderByDate, computePhaseDates } from '../domain/scheduleDates';

const phases = [
  { durationDays: 10, lagDays: 0 },
  { durationDays: 30, lagDays: 2 },
];

console.log(
  JSON.stringify({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    spring: computePhaseDates('2027-03-08', phases),
    autumn: computePhaseDates('2026-09-24', phases),
    leapDay: computePhaseDates('2028-02-20', phases),
    orderByDates: [computeOrderByDate('2026-11-02', 56), computeOrderByDate('2028-03-05', 2)],
  }),
);
