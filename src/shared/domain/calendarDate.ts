import moment from 'moment';

import { memoize } from './memoize';

/** A day in `YYYY-MM-DD` form, with no time or time zone. Such strings sort chronologically. */
export type CalendarDate = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const MILLISECONDS_PER_DAY = 86_400_000;

// Arithmetic runs on UTC day numbers, so daylight saving cannot shift a result. Both conversions
// are memoized because a schedule repeats few dates and 500 moment calls exceed a frame on Hermes.
const toDayNumber = memoize(
  (date: CalendarDate): number =>
    moment.utc(date, CALENDAR_DATE_FORMAT).valueOf() / MILLISECONDS_PER_DAY,
);

const fromDayNumber = memoize((dayNumber: number): CalendarDate =>
  moment
    .utc(dayNumber * MILLISECONDS_PER_DAY)
    .locale('en')
    .format(CALENDAR_DATE_FORMAT),
);

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns a negative count when `to` is earlier than `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: number | string | Date): CalendarDate {
  return moment(instant).locale('en').format(CALENDAR_DATE_FORMAT);
}

/** Returns the first instant of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return moment(date, CALENDAR_DATE_FORMAT).toDate();
}
