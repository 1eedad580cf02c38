import { computeSchedule, type PhaseInput, type Schedule } from '../domain/schedule';

/** Phases get the ids `a`, `b`, `c` and so on, and last 5 days unless overridden. */
export function createSchedule(startDate: string, phases: Partial<PhaseInput>[]): Schedule {
  return computeSchedule(
    startDate,
    phases.map((overrides, order) => {
      const id = String.fromCharCode('a'.charCodeAt(0) + order);
      return { id, name: id, order, durationDays: 5, lagDays: 0, status: 'pending', ...overrides };
    }),
  );
}

export function listStartDates(schedule: Schedule): string[] {
  return schedule.phases.map(phase => phase.startDate);
}
