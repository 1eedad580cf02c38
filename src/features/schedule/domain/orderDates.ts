import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';
import { memoize } from '@/shared/domain/memoize';

import { getLeadTimeDays, type LeadTimeSource } from './leadTimes';
import type { DatedPhase, Schedule } from './schedule';
import { computeOrderByDate } from './scheduleDates';

export type OrderableItem = LeadTimeSource & Pick<Item, 'phaseId' | 'status'>;

export interface OrderTiming {
  readonly phase: DatedPhase;
  readonly leadTimeDays: number;
  readonly orderByDate: CalendarDate;
  /** Days from today to `orderByDate`; negative once that date has passed. */
  readonly daysUntilOrderBy: number;
}

/** Returns null for an item that has no phase, or whose phase was deleted. */
export type OrderTimingLookup = (item: OrderableItem) => OrderTiming | null;

/** Items with the same phase and lead time share one computation and one result object. */
export function createOrderTimingLookup(
  schedule: Schedule,
  today: CalendarDate,
): OrderTimingLookup {
  const lookupByPhaseId = new Map(
    schedule.phases.map(phase => [
      phase.id,
      memoize((leadTimeDays: number): OrderTiming => {
        const orderByDate = computeOrderByDate(phase.startDate, leadTimeDays);
        const daysUntilOrderBy = countDaysBetween(today, orderByDate);
        return { phase, leadTimeDays, orderByDate, daysUntilOrderBy };
      }),
    ]),
  );
  return item => {
    const getTiming = item.phaseId ? lookupByPhaseId.get(item.phaseId) : undefined;
    return getTiming ? getTiming(getLeadTimeDays(item)) : null;
  };
}

/** Returns 0 unless `item` is still to be ordered and its order-by date has passed. */
export function countDaysLate(item: Pick<Item, 'status'>, timing: OrderTiming | null): number {
  return item.status === 'to_order' && timing ? Math.max(0, -timing.daysUntilOrderBy) : 0;
}

/** Returns the first start date on which none of `items` is late, or null if none constrains it. */
export function computeEarliestFeasibleStart(
  schedule: Schedule,
  items: readonly OrderableItem[],
  today: CalendarDate,
): CalendarDate | null {
  const getOrderTiming = createOrderTimingLookup(schedule, today);
  const margins = items
    .filter(item => item.status === 'to_order')
    .flatMap(item => getOrderTiming(item)?.daysUntilOrderBy ?? []);
  return margins.length > 0 ? addDays(schedule.startDate, -Math.min(...margins)) : null;
}
