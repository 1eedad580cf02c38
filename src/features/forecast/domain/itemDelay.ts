import { findPhase, type DatedPhase, type Schedule } from '@/features/schedule';
import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

import { computeArrival } from './arrival';
import type { ForecastItem, ItemArrival } from './phaseSupply';

export interface ItemDelay extends ItemArrival {
  readonly kind: 'item';
  /** The phase that needs the item, with its planned dates. */
  readonly phase: DatedPhase;
  /** Days from the phase's planned start to the item's arrival. */
  readonly dayCount: number;
}

export function toItemDelay(phase: DatedPhase, { item, arrival }: ItemArrival): ItemDelay {
  const dayCount = countDaysBetween(phase.startDate, arrival.date);
  return { kind: 'item', phase, item, arrival, dayCount };
}

/** Returns null unless `item`, blocking or not, arrives after its pending phase should start. */
export function findItemDelay(
  schedule: Schedule,
  item: ForecastItem,
  today: CalendarDate,
): ItemDelay | null {
  const phase = findPhase(schedule, item.phaseId);
  const arrival = computeArrival(item, today);
  return phase?.status === 'pending' && arrival && arrival.date > phase.startDate
    ? toItemDelay(phase, { item, arrival })
    : null;
}

/** Returns the delays of the blocking `items`, longest first. */
export function listItemDelays(
  schedule: Schedule,
  items: readonly ForecastItem[],
  today: CalendarDate,
): ItemDelay[] {
  return items
    .filter(item => item.isBlocking)
    .flatMap(item => findItemDelay(schedule, item, today) ?? [])
    .sort((first, second) => second.dayCount - first.dayCount);
}
