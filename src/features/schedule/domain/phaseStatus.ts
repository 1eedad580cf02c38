import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';

import { findPhase, type DatedPhase, type Schedule } from './schedule';
import { isValidDuration } from './scheduleDates';
import { setPhaseDuration, setPhaseStart } from './scheduleEdits';

/** The statuses that mark a phase's start and its end. */
export type MilestoneStatus = 'in_progress' | 'done';

export interface DateCorrection {
  readonly plannedDate: CalendarDate;
  /** Days from `plannedDate` to today; negative when early. */
  readonly lateDayCount: number;
  readonly schedule: Schedule;
}

/** Returns the duration that ends `phase` today, or null if it already does or none can. */
export function getCorrectedDuration(phase: DatedPhase, today: CalendarDate): number | null {
  const durationDays = countDaysBetween(phase.startDate, today) + 1;
  return isValidDuration(durationDays) && durationDays !== phase.durationDays ? durationDays : null;
}

function moveStartToToday(
  schedule: Schedule,
  phase: DatedPhase,
  today: CalendarDate,
): Schedule | null {
  const moved = setPhaseStart(schedule, phase.id, today);
  return phase.startDate !== today && findPhase(moved, phase.id)?.startDate === today
    ? moved
    : null;
}

function moveEndToToday(
  schedule: Schedule,
  phase: DatedPhase,
  today: CalendarDate,
): Schedule | null {
  const durationDays = getCorrectedDuration(phase, today);
  return durationDays === null ? null : setPhaseDuration(schedule, phase.id, durationDays);
}

/** Returns the edit that makes `phase` reach `status` today, or null if it already does or cannot. */
export function computeDateCorrection(
  schedule: Schedule,
  phase: DatedPhase,
  status: MilestoneStatus,
  today: CalendarDate,
): DateCorrection | null {
  const isEnd = status === 'done';
  const corrected = (isEnd ? moveEndToToday : moveStartToToday)(schedule, phase, today);
  const plannedDate = isEnd ? phase.endDate : phase.startDate;
  return (
    corrected && {
      plannedDate,
      lateDayCount: countDaysBetween(plannedDate, today),
      schedule: corrected,
    }
  );
}
