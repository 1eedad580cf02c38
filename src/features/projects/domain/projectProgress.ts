import { countDaysInRange, type DatedPhase, type Schedule } from '@/features/schedule';
import type { CalendarDate } from '@/shared/domain/calendarDate';

export interface ProjectProgress {
  /** 1 on the start date. Below 1 before it, and above `dayCount` after the finish date. */
  readonly dayNumber: number;
  readonly dayCount: number;
  readonly currentPhase: DatedPhase | undefined;
  readonly nextPhase: DatedPhase | undefined;
  readonly donePhaseCount: number;
}

export function computeProjectProgress(schedule: Schedule, today: CalendarDate): ProjectProgress {
  const { startDate, finishDate, phases } = schedule;
  return {
    dayNumber: countDaysInRange({ startDate, endDate: today }),
    dayCount: countDaysInRange({ startDate, endDate: finishDate }),
    currentPhase: phases.find(phase => phase.status === 'in_progress'),
    nextPhase: phases.find(phase => phase.status === 'pending'),
    donePhaseCount: phases.filter(phase => phase.status === 'done').length,
  };
}
