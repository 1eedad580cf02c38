import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

import type { Schedule } from './schedule';
import type { DateRange } from './scheduleDates';
import { countDaysInRange } from './scheduleEdits';

const MIN_DAY_COUNT = 14;
const WEEK_DAYS = 7;

/** Maps dates to fractions of the timeline's width, from 0 to 1. */
export interface TimelineScale {
  readonly startDate: CalendarDate;
  readonly dayCount: number;
}

export interface TimelineSpan {
  readonly start: number;
  readonly end: number;
}

/**
 * Returns a scale that holds both schedules. `marginRatio` adds room after `baseline`, so that the
 * scale stays fixed while a drag moves the finish into that room.
 */
export function createTimelineScale(
  schedule: Schedule,
  baseline: Schedule,
  marginRatio = 0,
): TimelineScale {
  const startDate =
    schedule.startDate < baseline.startDate ? schedule.startDate : baseline.startDate;
  const countDaysTo = (endDate: CalendarDate): number => countDaysInRange({ startDate, endDate });
  const baselineDays = Math.ceil(countDaysTo(baseline.finishDate) * (1 + marginRatio));
  return {
    startDate,
    dayCount: Math.max(MIN_DAY_COUNT, baselineDays, countDaysTo(schedule.finishDate)),
  };
}

export function getStartFraction(scale: TimelineScale, date: CalendarDate): number {
  return countDaysBetween(scale.startDate, date) / scale.dayCount;
}

export function getSpan(scale: TimelineScale, range: DateRange): TimelineSpan {
  const start = getStartFraction(scale, range.startDate);
  return { start, end: start + countDaysInRange(range) / scale.dayCount };
}

/** Returns the middle of the day `today`, or null when the scale does not include it. */
export function getTodayFraction(scale: TimelineScale, today: CalendarDate): number | null {
  const fraction = getStartFraction(scale, today) + 0.5 / scale.dayCount;
  return fraction > 0 && fraction < 1 ? fraction : null;
}

/** Returns at most `maxCount` dates from the scale's start, a whole number of weeks apart. */
export function listTickDates(scale: TimelineScale, maxCount: number): CalendarDate[] {
  const intervalDays = Math.ceil(scale.dayCount / maxCount / WEEK_DAYS) * WEEK_DAYS;
  return Array.from({ length: Math.ceil(scale.dayCount / intervalDays) }, (_, index) =>
    addDays(scale.startDate, index * intervalDays),
  );
}
