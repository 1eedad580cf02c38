import type { TFunction } from 'i18next';

import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';
import { memoize } from '@/shared/domain/memoize';

/** A date in another year than today's includes its year. */
export interface DateFormatters {
  /** "Jan 25" */
  date: (date: CalendarDate) => string;
  /** "Monday, January 25" */
  longDate: (date: CalendarDate) => string;
  /** "January 2027" */
  month: (date: CalendarDate) => string;
  /** "Jan 4 – 8" or "Jan 29 – Feb 2" */
  dateRange: (start: CalendarDate, end: CalendarDate) => string;
  /** "yesterday", "today", "tomorrow", "Thu" within the next six days, and otherwise `date`. */
  relativeDay: (date: CalendarDate) => string;
  /** "2 min ago". Both instants are milliseconds since the epoch. */
  elapsedTime: (instant: number, now: number) => string;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const DAYS_PER_WEEK = 7;

export function createDateFormatters(
  languageTag: string,
  today: CalendarDate,
  t: TFunction,
): DateFormatters {
  const createFormat = (options: Intl.DateTimeFormatOptions): ((date: CalendarDate) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return memoize((date: CalendarDate) => {
      format ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      return format.format(new Date(`${date}T12:00:00Z`));
    });
  };
  const createYearAwareFormat = (
    options: Intl.DateTimeFormatOptions,
  ): ((date: CalendarDate) => string) => {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return date => (isSameYear(date, today) ? formatWithoutYear(date) : formatWithYear(date));
  };
  const formatShortDate = createYearAwareFormat({ month: 'short', day: 'numeric' });
  const formatDay = createFormat({ day: 'numeric' });
  const formatWeekday = createFormat({ weekday: 'short' });

  return {
    date: formatShortDate,
    longDate: createYearAwareFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
    month: createFormat({ month: 'long', year: 'numeric' }),
    dateRange: (start, end) => {
      const [startText, endText] = [formatShortDate(start), formatShortDate(end)];
      if (start === end) return startText;
      if (!isSameMonth(start, end) || !isSameYear(start, today)) return `${startText} – ${endText}`;
      const isDayFirst = startText.startsWith(formatDay(start));
      // The first word keeps the ordinal dot of "4. Jan.", which `formatDay` may omit.
      const [startDayText] = startText.split(/\s/);
      return isDayFirst ? `${startDayText} – ${endText}` : `${startText} – ${formatDay(end)}`;
    },
    relativeDay: date => {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === -1) return t('day.yesterday');
      if (dayCount === 0) return t('day.today');
      if (dayCount === 1) return t('day.tomorrow');
      return dayCount > 0 && dayCount < DAYS_PER_WEEK ? formatWeekday(date) : formatShortDate(date);
    },
    elapsedTime: (instant, now) => {
      const minuteCount = Math.floor((now - instant) / MILLISECONDS_PER_MINUTE);
      const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
      if (minuteCount < 1) return t('elapsed.now');
      if (minuteCount < MINUTES_PER_HOUR) return t('elapsed.minutes', { count: minuteCount });
      if (dayCount < 1)
        return t('elapsed.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
      if (dayCount < DAYS_PER_WEEK) return t('elapsed.days', { count: dayCount });
      return formatShortDate(toCalendarDate(instant));
    },
  };
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isSameMonth(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}
