import type { Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { computeSchedule, type Schedule } from './schedule';

export function readSchedule(reader: HomeReader, project: Project): Schedule {
  return computeSchedule(project.startDate, reader.listRowsBy('phase', 'projectId', project.id));
}

export function isProjectOpen(project: Pick<Project, 'status'>): boolean {
  return project.status === 'planning' || project.status === 'active';
}
