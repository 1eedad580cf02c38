import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import { clamp } from '@/shared/domain/decimal';

import { computeSchedule, findPreviousPhase, type PhaseInput, type Schedule } from './schedule';
import { MAX_DURATION_DAYS, MIN_DURATION_DAYS, type DateRange } from './scheduleDates';

// Each edit returns the schedule that would result, so it can be previewed before it is stored.

function updatePhase(schedule: Schedule, phaseId: string, fields: Partial<PhaseInput>): Schedule {
  return computeSchedule(
    schedule.startDate,
    schedule.phases.map(phase => (phase.id === phaseId ? { ...phase, ...fields } : phase)),
  );
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function setProjectStart(schedule: Schedule, startDate: CalendarDate): Schedule {
  return computeSchedule(startDate, schedule.phases);
}

/** Clamps `durationDays` to the allowed range. */
export function setPhaseDuration(
  schedule: Schedule,
  phaseId: string,
  durationDays: number,
): Schedule {
  return updatePhase(schedule, phaseId, {
    durationDays: clamp(durationDays, MIN_DURATION_DAYS, MAX_DURATION_DAYS),
  });
}

/** Returns null for the first phase, which may start on any date. */
export function getEarliestPhaseStart(schedule: Schedule, phaseId: string): CalendarDate | null {
  const previous = findPreviousPhase(schedule, phaseId);
  return previous ? addDays(previous.endDate, 1) : null;
}

/** A `startDate` that would overlap the previous phase becomes the day after that phase. */
export function setPhaseStart(
  schedule: Schedule,
  phaseId: string,
  startDate: CalendarDate,
): Schedule {
  if (schedule.phases[0]?.id === phaseId) {
    return setProjectStart(schedule, startDate);
  }
  const earliestStart = getEarliestPhaseStart(schedule, phaseId) ?? startDate;
  return updatePhase(schedule, phaseId, {
    lagDays: Math.max(0, countDaysBetween(earliestStart, startDate)),
  });
}

/** Returns null if the phase is unknown or cannot take exactly `range`. */
export function setPhaseDates(
  schedule: Schedule,
  phaseId: string,
  range: DateRange,
): Schedule | null {
  const moved = setPhaseStart(schedule, phaseId, range.startDate);
  const resized = setPhaseDuration(moved, phaseId, countDaysInRange(range));
  const isExact = resized.phases.some(
    ({ id, startDate, endDate }) =>
      id === phaseId && startDate === range.startDate && endDate === range.endDate,
  );
  return isExact ? resized : null;
}

function renumberPhases(schedule: Schedule, phases: readonly PhaseInput[]): Schedule {
  return computeSchedule(
    schedule.startDate,
    phases.map((phase, order) => ({ ...phase, order })),
  );
}

/** Puts `phase` at `index`. A phase that the schedule already has is moved there. */
export function insertPhase(schedule: Schedule, phase: PhaseInput, index: number): Schedule {
  const phases: PhaseInput[] = schedule.phases.filter(({ id }) => id !== phase.id);
  phases.splice(index, 0, phase);
  return renumberPhases(schedule, phases);
}

export function removePhase(schedule: Schedule, phaseId: string): Schedule {
  return computeSchedule(
    schedule.startDate,
    schedule.phases.filter(({ id }) => id !== phaseId),
  );
}
