import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

import type { DatedPhase } from './schedule';
import { isValidDuration } from './scheduleDates';

/** Returns the duration that ends `phase` today, or null if it already does or none can. */
export function getCorrectedDuration(phase: DatedPhase, today: CalendarDate): number | null {
  const durationDays = countDaysBetween(phase.startDate, today) + 1;
  return isValidDuration(durationDays) && durationDays !== phase.durationDays ? durationDays : null;
}
