import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';

export const MIN_DURATION_DAYS = 1;
export const MAX_DURATION_DAYS = 365;
export const DURATION_LIMITS = { minimum: MIN_DURATION_DAYS, maximum: MAX_DURATION_DAYS };

/** The margin between an item's expected arrival and the start of its phase. */
export const ORDER_BUFFER_DAYS = 3;

export interface PhaseTiming {
  readonly durationDays: number;
  /** Idle days between the previous phase and this one. */
  readonly lagDays: number;
}

/** Both dates are inclusive. */
export interface DateRange {
  readonly startDate: CalendarDate;
  readonly endDate: CalendarDate;
}

/** The first of `phases` starts on `projectStartDate`, so its `lagDays` has no effect. */
export function computePhaseDates(
  projectStartDate: CalendarDate,
  phases: readonly PhaseTiming[],
): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { durationDays, lagDays } of phases) {
    const previous = ranges[ranges.length - 1];
    const startDate = previous ? addDays(previous.endDate, lagDays + 1) : projectStartDate;
    ranges.push({ startDate, endDate: addDays(startDate, durationDays - 1) });
  }
  return ranges;
}

export function computeOrderByDate(
  phaseStartDate: CalendarDate,
  leadTimeDays: number,
): CalendarDate {
  return addDays(phaseStartDate, -(leadTimeDays + ORDER_BUFFER_DAYS));
}

export function isValidDuration(durationDays: number | null): durationDays is number {
  return (
    durationDays !== null && durationDays >= MIN_DURATION_DAYS && durationDays <= MAX_DURATION_DAYS
  );
}
