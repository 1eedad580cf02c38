import { useMemo } from 'react';

import { isProjectEditable, useActiveHome, useRows } from '@/shared/sync';

import { selectCalculatedItems, type CalculatedItems } from '../domain/calculatedItems';

export function useCalculatedItems(): CalculatedItems {
  const home = useActiveHome();
  const projects = useRows('project');
  const items = useRows('item');
  return useMemo(
    () => selectCalculatedItems(projects, items, projectId => isProjectEditable(home, projectId)),
    [home, items, projects],
  );
}
