import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

const ENDING_SOON_DAY_COUNT = 60;

export type WarrantyStatus =
  | { kind: 'ended' }
  | { kind: 'endingSoon'; dayCount: number }
  | { kind: 'endingThisYear' }
  | { kind: 'active'; endYear: string };

/** A warranty still applies on `warrantyUntil` itself. */
export function getWarrantyStatus(
  warrantyUntil: CalendarDate,
  today: CalendarDate,
): WarrantyStatus {
  const dayCount = countDaysBetween(today, warrantyUntil);
  if (dayCount < 0) return { kind: 'ended' };
  if (dayCount <= ENDING_SOON_DAY_COUNT) return { kind: 'endingSoon', dayCount };
  const endYear = warrantyUntil.slice(0, 4);
  return today.startsWith(endYear) ? { kind: 'endingThisYear' } : { kind: 'active', endYear };
}
