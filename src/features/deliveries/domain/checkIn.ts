import type { CalendarDate } from '@/shared/domain/calendarDate';
import { roundTo, sumBy } from '@/shared/domain/decimal';
import type { Item } from '@/shared/domain/entities';

export const QUANTITY_DECIMALS = 3;

export interface DeliveryCounts {
  /** Everything that came, damaged units included. */
  readonly receivedQuantity: number;
  readonly damagedQuantity: number;
}

export interface CheckIn extends DeliveryCounts {
  readonly returnDeadline: CalendarDate | null;
}

function subtractQuantity(total: number, part: number): number {
  return Math.max(0, roundTo(total - part, QUANTITY_DECIMALS));
}

export function computeMissingQuantity(orderedQuantity: number, counts: DeliveryCounts): number {
  return subtractQuantity(orderedQuantity, counts.receivedQuantity);
}

export function computeUsableQuantity(counts: DeliveryCounts): number {
  return subtractQuantity(counts.receivedQuantity, counts.damagedQuantity);
}

/**
 * Returns the quantity still to be replaced. Surplus units make up for damaged ones, and so do
 * `replacements` that the checklist already has.
 */
export function computeShortfall(
  orderedQuantity: number,
  counts: DeliveryCounts,
  replacements: readonly Pick<Item, 'quantity'>[] = [],
): number {
  const replacedQuantity = sumBy(replacements, item => item.quantity);
  return subtractQuantity(orderedQuantity, computeUsableQuantity(counts) + replacedQuantity);
}
