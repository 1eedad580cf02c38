import moment from 'moment';

import { type CalendarDate, toCalendarDate, toLocalDate } from '@/shared/domain/calendarDate';

export const WARRANTY_MONTH_COUNTS = [3, 6, 12, 24, 36, 60, 120, 300] as const;

/** Clamps to the last day of a shorter month: 29 February plus 12 months is 28 February. */
export function computeWarrantyEnd(startDate: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(moment(toLocalDate(startDate)).add(monthCount, 'months').toDate());
}
