import { useMemo } from 'react';

import { useHomeReader } from '@/shared/sync';

import { computeProjectCosts, type ProjectCosts } from '../domain/projectCosts';

export function useProjectCosts(projectId: string): ProjectCosts {
  const reader = useHomeReader();
  return useMemo(() => computeProjectCosts(reader, projectId), [reader, projectId]);
}
