import { toLocalDate, type CalendarDate } from '@/shared/domain/calendarDate';

const MORNING_HOUR = 8;

/** A link that selects `homeId`, then opens `path`, such as "projects/ID/budget". */
export function buildAppLink(path: string, homeId: string): string {
  return `newel://${path}?homeId=${homeId}`;
}

/** The instant of 8:00 on `date` in the device's time zone, for a `triggerAt`. */
export function getMorningTime(date: CalendarDate): number {
  return toLocalDate(date).setHours(MORNING_HOUR);
}
