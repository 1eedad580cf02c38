import { countDaysLate, type OrderTiming } from '@/features/schedule';
import { type CalendarDate, countDaysBetween } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';

/** An order-by date at most this many days ahead is highlighted. */
const DUE_SOON_DAY_COUNT = 14;

/** The most urgent fact about an item, which its badge shows. */
export type ItemSignal =
  | { readonly kind: 'orderLate'; readonly dayCount: number }
  | { readonly kind: 'orderBy'; readonly date: CalendarDate; readonly isDueSoon: boolean }
  | { readonly kind: 'arrivalLate'; readonly dayCount: number }
  | { readonly kind: 'status' };

export function isInTransit(item: Pick<Item, 'status'>): boolean {
  return item.status === 'ordered' || item.status === 'shipped';
}

export function getItemSignal(
  item: Pick<Item, 'status' | 'deliveryEstimate'>,
  timing: OrderTiming | null,
): ItemSignal {
  if (!timing) {
    return { kind: 'status' };
  }
  if (item.status === 'to_order') {
    const dayCount = countDaysLate(item, timing);
    const isDueSoon = timing.daysUntilOrderBy <= DUE_SOON_DAY_COUNT;
    return dayCount > 0
      ? { kind: 'orderLate', dayCount }
      : { kind: 'orderBy', date: timing.orderByDate, isDueSoon };
  }
  if (isInTransit(item) && item.deliveryEstimate && timing.phase.status === 'pending') {
    const dayCount = countDaysBetween(timing.phase.startDate, item.deliveryEstimate);
    return dayCount > 0 ? { kind: 'arrivalLate', dayCount } : { kind: 'status' };
  }
  return { kind: 'status' };
}
