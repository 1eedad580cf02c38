import { updateRow, type Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

/** Adds `projectId` to the professional's projects. Empty when there is nothing to add. */
export function buildProjectAssignment(
  reader: HomeReader,
  professionalId: string | null,
  projectId: string,
): Change[] {
  const professional = professionalId ? reader.getRow('professional', professionalId) : undefined;
  if (!professional || professional.projectIds.includes(projectId)) return [];
  const projectIds = [...professional.projectIds, projectId];
  return [updateRow('professional', professional.id, { projectIds })];
}
