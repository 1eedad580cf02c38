import { isProjectOpen } from '@/features/schedule';
import type { Item, Project } from '@/shared/domain/entities';

import { hasCalculator } from './linkedItems';

export interface CalculatedItems {
  /** The open projects that the user may edit. */
  projects: readonly Project[];
  /** The items of `projects` that have a calculator, by name. */
  items: readonly Item[];
}

/** Finished and read-only projects are left out, so nothing in this feature rewrites them. */
export function selectCalculatedItems(
  allProjects: readonly Project[],
  allItems: readonly Item[],
  isEditable: (projectId: string) => boolean,
): CalculatedItems {
  const projects = allProjects.filter(project => isProjectOpen(project) && isEditable(project.id));
  const projectIds = new Set(projects.map(project => project.id));
  const items = allItems
    .filter(item => hasCalculator(item) && projectIds.has(item.projectId))
    .sort((first, second) => first.name.localeCompare(second.name));
  return { projects, items };
}
