import { addDays, countDaysBetween } from '../calendarDate';

describe('addDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2026-12-31', 1, '2027-01-01'],
    ['2026-11-01', -59, '2026-09-03'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
  });
});
