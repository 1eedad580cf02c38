import { isInTransit } from '@/features/checklist';
import { getExpectedDate } from '@/features/forecast';
import { isProjectOpen } from '@/features/schedule';
import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

const WEEK_DAYS = 7;

export type DeliveryGroup = 'overdue' | 'today' | 'week' | 'later' | 'undated' | 'returns';

export interface Delivery {
  readonly item: Item;
  readonly group: DeliveryGroup;
  /** The expected arrival, or the return deadline in the `returns` group. */
  readonly date: CalendarDate | null;
}

function getDeliveryGroup(expectedDate: CalendarDate | null, today: CalendarDate): DeliveryGroup {
  if (expectedDate === null) {
    return 'undated';
  }
  if (expectedDate <= today) {
    return expectedDate === today ? 'today' : 'overdue';
  }
  return countDaysBetween(today, expectedDate) <= WEEK_DAYS ? 'week' : 'later';
}

/** Sorts earliest first, and deliveries without a date last. */
function compareDeliveries({ date: first }: Delivery, { date: second }: Delivery): number {
  return first && second ? countDaysBetween(second, first) : Number(!first) - Number(!second);
}

function listOpenItems(reader: HomeReader): Item[] {
  return reader
    .listRows('project')
    .filter(isProjectOpen)
    .flatMap(project => reader.listRowsBy('item', 'projectId', project.id));
}

/** Lists the open projects' ordered and shipped items. */
export function listDeliveries(reader: HomeReader, today: CalendarDate): Delivery[] {
  return listOpenItems(reader)
    .filter(isInTransit)
    .map(item => {
      const date = getExpectedDate(item);
      return { item, date, group: getDeliveryGroup(date, today) };
    })
    .sort(compareDeliveries);
}

/** Lists the open projects' delivered items whose return deadline has not passed. */
export function listOpenReturns(reader: HomeReader, today: CalendarDate): Delivery[] {
  return listOpenItems(reader)
    .filter(
      item => item.status === 'delivered' && item.returnDeadline && item.returnDeadline >= today,
    )
    .map((item): Delivery => ({ item, date: item.returnDeadline, group: 'returns' }))
    .sort(compareDeliveries);
}
