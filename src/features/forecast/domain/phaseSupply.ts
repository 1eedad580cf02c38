import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';

import { computeArrival, isOnSite, type Arrival, type ArrivalSource } from './arrival';

export type ForecastItem = ArrivalSource & Pick<Item, 'id' | 'name' | 'phaseId' | 'isBlocking'>;

export interface ItemArrival {
  readonly item: ForecastItem;
  readonly arrival: Arrival;
}

export interface PhaseSupply {
  itemCount: number;
  onSiteCount: number;
  /** The blocking item that arrives last. */
  lastArrival: ItemArrival | null;
}

export type SupplyByPhaseId = ReadonlyMap<string, Readonly<PhaseSupply>>;

/** The result does not depend on phase dates, so one summary serves every step of a drag. */
export function summarizeSupply(
  items: readonly ForecastItem[],
  today: CalendarDate,
): SupplyByPhaseId {
  const supplyByPhaseId = new Map<string, PhaseSupply>();
  for (const item of items) {
    if (!item.phaseId) {
      continue;
    }
    const supply = supplyByPhaseId.get(item.phaseId) ?? {
      itemCount: 0,
      onSiteCount: 0,
      lastArrival: null,
    };
    supplyByPhaseId.set(item.phaseId, supply);
    supply.itemCount += 1;
    supply.onSiteCount += isOnSite(item) ? 1 : 0;
    const arrival = item.isBlocking ? computeArrival(item, today) : null;
    if (arrival && (!supply.lastArrival || arrival.date > supply.lastArrival.arrival.date)) {
      supply.lastArrival = { item, arrival };
    }
  }
  return supplyByPhaseId;
}
