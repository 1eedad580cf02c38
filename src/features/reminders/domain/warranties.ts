import { getProductKey } from '@/features/recalls';
import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

import type { OwnedProduct } from './ownedProducts';

/** How many days before its end a warranty is announced, in ascending order. */
const NOTICE_DAY_COUNTS = [7, 30];
const ENDING_SOON_DAYS = 60;

export interface Warranty {
  product: OwnedProduct;
  endDate: CalendarDate;
  daysLeft: number;
}

export interface WarrantyNotice {
  /** Changes when the warranty is extended, but not when its item becomes a Records entry. */
  id: string;
  date: CalendarDate;
  warranty: Warranty;
}

/** Lists the warranties that end on or after `today`, earliest first. */
export function listActiveWarranties(
  products: readonly OwnedProduct[],
  today: CalendarDate,
): Warranty[] {
  return products
    .flatMap(product => {
      const endDate = product.warrantyUntil;
      return endDate && endDate >= today
        ? { product, endDate, daysLeft: countDaysBetween(today, endDate) }
        : [];
    })
    .sort((first, second) => first.daysLeft - second.daysLeft);
}

export function isEndingSoon(warranty: Warranty): boolean {
  return warranty.daysLeft <= ENDING_SOON_DAYS;
}

/** Lists every notice of `warranty`, past or future, latest first. */
export function listWarrantyNotices(warranty: Warranty): WarrantyNotice[] {
  return NOTICE_DAY_COUNTS.map(dayCount => {
    const date = addDays(warranty.endDate, -dayCount);
    return { id: `warranty:${getProductKey(warranty.product)}:${date}`, date, warranty };
  });
}

export function findCurrentNotice(
  warranty: Warranty,
  today: CalendarDate,
): WarrantyNotice | undefined {
  return listWarrantyNotices(warranty).find(notice => notice.date <= today);
}
