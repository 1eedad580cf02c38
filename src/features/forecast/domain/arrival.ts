import { getLeadTimeDays, ORDER_BUFFER_DAYS } from '@/features/schedule';
import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';

export type ArrivalSource = Pick<
  Item,
  'status' | 'category' | 'leadTimeDays' | 'deliveryEstimate' | 'orderDate'
>;

export interface Arrival {
  /** Never earlier than today. */
  readonly date: CalendarDate;
  /** `unordered` assumes an order placed today; `overdue` assumes a delivery today. */
  readonly kind: 'expected' | 'overdue' | 'unordered';
}

export function isOnSite(item: Pick<Item, 'status'>): boolean {
  return item.status === 'delivered' || item.status === 'installed';
}

/** Returns the delivery estimate, or else the order date plus lead time, or else null. */
export function getExpectedDate(item: ArrivalSource): CalendarDate | null {
  return (
    item.deliveryEstimate ??
    (item.orderDate ? addDays(item.orderDate, getLeadTimeDays(item)) : null)
  );
}

/** Returns null for an item that is on site, and for an order that has no date at all. */
export function computeArrival(item: ArrivalSource, today: CalendarDate): Arrival | null {
  if (isOnSite(item)) {
    return null;
  }
  if (item.status === 'to_order') {
    return { kind: 'unordered', date: addDays(today, getLeadTimeDays(item) + ORDER_BUFFER_DAYS) };
  }
  const expectedDate = getExpectedDate(item);
  if (expectedDate === null) {
    return null;
  }
  return expectedDate < today
    ? { kind: 'overdue', date: today }
    : { kind: 'expected', date: expectedDate };
}
