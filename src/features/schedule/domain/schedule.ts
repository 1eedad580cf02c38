import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Phase } from '@/shared/domain/entities';

import { computePhaseDates, type DateRange } from './scheduleDates';

/** The fields that scheduling reads. A phase that is not stored yet can supply them too. */
export type PhaseInput = Pick<
  Phase,
  'id' | 'name' | 'order' | 'durationDays' | 'lagDays' | 'status'
>;

export type DatedPhase = PhaseInput & DateRange;

export interface Schedule {
  readonly startDate: CalendarDate;
  /** The last phase's end date, or `startDate` when there are no phases. */
  readonly finishDate: CalendarDate;
  readonly phases: readonly DatedPhase[];
}

/** Ties break by id, so devices that each added a phase offline agree on the sequence. */
export function sortPhases<Sortable extends Pick<Phase, 'id' | 'order'>>(
  phases: readonly Sortable[],
): Sortable[] {
  return [...phases].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/** `phases` may be in any sequence. */
export function computeSchedule(startDate: CalendarDate, phases: readonly PhaseInput[]): Schedule {
  const sortedPhases = sortPhases(phases);
  const ranges = computePhaseDates(startDate, sortedPhases);
  return {
    startDate,
    finishDate: ranges[ranges.length - 1]?.endDate ?? startDate,
    phases: sortedPhases.map((phase, index) => ({ ...phase, ...(ranges[index] as DateRange) })),
  };
}

export function findPhase(
  schedule: Schedule,
  phaseId: string | null | undefined,
): DatedPhase | undefined {
  return schedule.phases.find(phase => phase.id === phaseId);
}

export function findPreviousPhase(schedule: Schedule, phaseId: string): DatedPhase | undefined {
  return schedule.phases[schedule.phases.findIndex(phase => phase.id === phaseId) - 1];
}

export function hasWorkStarted(schedule: Schedule): boolean {
  return schedule.phases.some(phase => phase.status !== 'pending');
}
