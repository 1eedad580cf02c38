import { useMemo } from 'react';

import { isProjectOpen } from '@/features/schedule';
import type { Project } from '@/shared/domain/entities';
import { useActiveHome, useRows, useSyncEngine } from '@/shared/sync';

interface Overview {
  openProjects: readonly Project[];
  editableProjects: readonly Project[];
  hasPastProjects: boolean;
  canEdit: boolean;
  refresh: () => Promise<void>;
}

export function useOverview(): Overview {
  const engine = useSyncEngine();
  const capabilities = useActiveHome()?.capabilities;
  const projects = useRows('project');
  const openProjects = useMemo(
    () =>
      projects
        .filter(isProjectOpen)
        .sort((first, second) => first.startDate.localeCompare(second.startDate)),
    [projects],
  );
  return {
    openProjects,
    editableProjects: openProjects.filter(
      ({ id }) => !capabilities?.readOnlyProjectIds.includes(id),
    ),
    hasPastProjects: projects.length > openProjects.length,
    canEdit: capabilities?.canEdit ?? false,
    refresh: () => engine.syncNow(),
  };
}
