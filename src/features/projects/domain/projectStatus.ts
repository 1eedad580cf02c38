import { hasWorkStarted, type Schedule } from '@/features/schedule';
import type { Project } from '@/shared/domain/entities';

/** Derives the status that an archived project had, which is not stored. */
export function getUnarchivedStatus(
  project: Pick<Project, 'completedAt'>,
  schedule: Schedule,
): Project['status'] {
  if (project.completedAt) {
    return 'completed';
  }
  return hasWorkStarted(schedule) ? 'active' : 'planning';
}
