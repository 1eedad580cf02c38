import { useMemo, useState } from 'react';

import { useOrderTimingLookup, useSchedule } from '@/features/schedule';
import { useIsProjectEditable, useRowsBy } from '@/shared/sync';

import {
  type ChecklistEntry,
  countItemsByStatus,
  deriveChecklistEntries,
  type StatusFilter,
} from '../domain/checklistEntries';

export interface ChecklistTabModel {
  entries: ChecklistEntry[];
  counts: Record<StatusFilter, number>;
  filter: StatusFilter;
  setFilter: (filter: StatusFilter) => void;
  isEditable: boolean;
}

export function useChecklistTab(projectId: string): ChecklistTabModel {
  const items = useRowsBy('item', 'projectId', projectId);
  const schedule = useSchedule(projectId);
  const getOrderTiming = useOrderTimingLookup(projectId);
  const isEditable = useIsProjectEditable(projectId);
  const [filter, setFilter] = useState<StatusFilter>('all');

  const counts = useMemo(() => countItemsByStatus(items), [items]);
  const entries = useMemo(
    () => deriveChecklistEntries(items, schedule, getOrderTiming, filter),
    [filter, getOrderTiming, items, schedule],
  );
  return { entries, counts, filter, setFilter, isEditable };
}
