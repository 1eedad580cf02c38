import { useActiveHome, useIsProjectEditable } from '@/shared/sync';

/** False on the free plan, after a lapse, and for a read-only project. */
export function useCanEditBudget(projectId: string): boolean {
  const isProjectEditable = useIsProjectEditable(projectId);
  return Boolean(useActiveHome()?.capabilities.canUseBudget) && isProjectEditable;
}
