import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';

import { findPhase, type DatedPhase, type Schedule } from './schedule';

export interface ScheduleEffect {
  readonly finishDate: CalendarDate;
  /** Positive when the finish moves later. */
  readonly finishShiftDays: number;
  /** The number of items still to be ordered whose order-by date changes. */
  readonly movedOrderDateCount: number;
  /** Finished phases whose start date changes. Such an edit needs the user's confirmation. */
  readonly movedDonePhases: readonly DatedPhase[];
}

export function compareSchedules(
  before: Schedule,
  after: Schedule,
  items: readonly Pick<Item, 'phaseId' | 'status'>[],
): ScheduleEffect {
  const movedPhases = after.phases.filter(phase => {
    const original = findPhase(before, phase.id);
    return original !== undefined && original.startDate !== phase.startDate;
  });
  const movedPhaseIds = new Set<string | null>(movedPhases.map(phase => phase.id));
  return {
    finishDate: after.finishDate,
    finishShiftDays: countDaysBetween(before.finishDate, after.finishDate),
    movedOrderDateCount: items.filter(
      item => item.status === 'to_order' && movedPhaseIds.has(item.phaseId),
    ).length,
    movedDonePhases: movedPhases.filter(phase => phase.status === 'done'),
  };
}
