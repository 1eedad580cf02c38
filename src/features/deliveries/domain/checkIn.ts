import type { CalendarDate } from '@/shared/domain/calendarDate';
import { roundTo } from '@/shared/domain/decimal';

const QUANTITY_DECIMALS = 3;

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

/** Returns the quantity that must be replaced. Surplus units make up for damaged ones. */
export function computeShortfall(orderedQuantity: number, counts: DeliveryCounts): number {
  return subtractQuantity(orderedQuantity, counts.receivedQuantity - counts.damagedQuantity);
}
