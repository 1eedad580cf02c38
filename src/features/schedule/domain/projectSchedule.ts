import type { Phase, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { computeSchedule, type Schedule } from './schedule';

// The reader returns the same array until a phase changes, so the array identifies its schedule.
const schedulesByPhases = new WeakMap<readonly Phase[], Schedule>();

export function readSchedule(reader: HomeReader, project: Project): Schedule {
  const phases = reader.listRowsBy('phase', 'projectId', project.id);
  let schedule = schedulesByPhases.get(phases);
  if (schedule?.startDate !== project.startDate) {
    schedule = computeSchedule(project.startDate, phases);
    schedulesByPhases.set(phases, schedule);
  }
  return schedule;
}

export function isProjectOpen(project: Pick<Project, 'status'>): boolean {
  return project.status === 'planning' || project.status === 'active';
}
