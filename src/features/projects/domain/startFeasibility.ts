import {
  computeEarliestFeasibleStart,
  computeSchedule,
  countDaysLate,
  createOrderTimingLookup,
} from '@/features/schedule';
import type { ProjectTemplate } from '@/features/templates';
import type { CalendarDate } from '@/shared/domain/calendarDate';

import { isMeasuredPerRoom } from './templateItemFields';

export interface StartFeasibility {
  readonly finishDate: CalendarDate;
  readonly lateItemCount: number;
  /** The first start date on which no item is late. */
  readonly earliestStart: CalendarDate;
}

export function computeStartFeasibility(
  template: ProjectTemplate,
  roomCount: number,
  startDate: CalendarDate,
  today: CalendarDate,
): StartFeasibility {
  const schedule = computeSchedule(
    startDate,
    template.phases.map((phase, order) => ({ ...phase, order, lagDays: 0, status: 'pending' })),
  );
  const items = template.phases.flatMap(phase =>
    phase.items.flatMap(item =>
      Array.from({ length: isMeasuredPerRoom(item) ? roomCount : 1 }, () => ({
        ...item,
        phaseId: phase.id,
        status: 'to_order' as const,
      })),
    ),
  );
  const getOrderTiming = createOrderTimingLookup(schedule, today);
  return {
    finishDate: schedule.finishDate,
    lateItemCount: items.filter(item => countDaysLate(item, getOrderTiming(item)) > 0).length,
    earliestStart: computeEarliestFeasibleStart(schedule, items, today) ?? startDate,
  };
}
