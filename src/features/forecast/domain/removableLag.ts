import { setPhaseStart, type DatedPhase, type Schedule } from '@/features/schedule';
import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Phase } from '@/shared/domain/entities';

import type { SupplyByPhaseId } from './phaseSupply';

export type DeliveryLag = Pick<Phase, 'id' | 'lagDays' | 'deliveryLagDays'>;

export interface RemovableLag {
  readonly phase: DatedPhase;
  readonly dayCount: number;
  /** The schedule without those days. */
  readonly schedule: Schedule;
}

/** Returns the part of a phase's lag that an applied forecast added to wait for an item. */
export function getDeliveryLagDays(phases: readonly DeliveryLag[], phaseId: string): number {
  const phase = phases.find(({ id }) => id === phaseId);
  return phase ? Math.min(phase.lagDays, phase.deliveryLagDays) : 0;
}

/** Returns how many days earlier `phase` could start without waiting for an item. */
function countSpareDays(phase: DatedPhase, supply: SupplyByPhaseId, today: CalendarDate): number {
  const readyDate = supply.get(phase.id)?.lastArrival?.arrival.date ?? today;
  return phase.status === 'pending' ? countDaysBetween(readyDate, phase.startDate) : 0;
}

/**
 * Returns the first delivery lag that can shrink. Later phases move earlier with it, so it shrinks
 * only as far as their items allow. A lag that the user set is never offered.
 */
export function findRemovableLag(
  schedule: Schedule,
  deliveryLags: readonly DeliveryLag[],
  supply: SupplyByPhaseId,
  today: CalendarDate,
): RemovableLag | null {
  const spareDays = schedule.phases.map(phase => countSpareDays(phase, supply, today));
  for (const [index, phase] of schedule.phases.entries()) {
    const lagDays = index === 0 ? 0 : getDeliveryLagDays(deliveryLags, phase.id);
    const dayCount = Math.min(lagDays, ...spareDays.slice(index));
    if (dayCount > 0) {
      const startDate = addDays(phase.startDate, -dayCount);
      return { phase, dayCount, schedule: setPhaseStart(schedule, phase.id, startDate) };
    }
  }
  return null;
}
