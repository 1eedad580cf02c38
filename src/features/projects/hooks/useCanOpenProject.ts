import { isProjectOpen } from '@/features/schedule';
import { useActiveHome, useRows } from '@/shared/sync';

/** Whether the plan allows one more open project. Projects that are not synced yet count too. */
export function useCanOpenProject(): boolean {
  const maxOpenProjects = useActiveHome()?.capabilities.maxOpenProjects ?? Infinity;
  return useRows('project').filter(isProjectOpen).length < maxOpenProjects;
}
