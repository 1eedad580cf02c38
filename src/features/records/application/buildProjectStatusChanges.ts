import { updateRow, type Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

function buildFileChanges(reader: HomeReader, projectId: string, isArchived: boolean): Change[] {
  return reader
    .listRowsBy('fileDoc', 'projectId', projectId)
    .filter(file => file.archived !== isArchived)
    .map(file => updateRow('fileDoc', file.id, { archived: isArchived }));
}

/** Writes only fields that the server accepts on every plan. `now` is in epoch milliseconds. */
export function buildProjectCompletion(
  reader: HomeReader,
  projectId: string,
  now: number,
): Change[] {
  const completedAt = new Date(now).toISOString();
  return [
    updateRow('project', projectId, { status: 'completed', completedAt }),
    ...buildFileChanges(reader, projectId, true),
  ];
}

/** Leaves the project's Records entries as they are. */
export function buildProjectReopening(reader: HomeReader, projectId: string): Change[] {
  return [
    updateRow('project', projectId, { status: 'active', completedAt: null }),
    ...buildFileChanges(reader, projectId, false),
  ];
}
