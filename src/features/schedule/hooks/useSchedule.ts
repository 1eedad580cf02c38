import { useMemo } from 'react';

import { useToday } from '@/shared/ports';
import { useRow, useRowsBy } from '@/shared/sync';

import { createOrderTimingLookup, type OrderTimingLookup } from '../domain/orderDates';
import { computeSchedule, type Schedule } from '../domain/schedule';

/** Returns an empty schedule that starts today while the project is unknown. */
export function useSchedule(projectId: string): Schedule {
  const today = useToday();
  const startDate = useRow('project', projectId)?.startDate ?? today;
  const phases = useRowsBy('phase', 'projectId', projectId);
  return useMemo(() => computeSchedule(startDate, phases), [startDate, phases]);
}

export function useOrderTimingLookup(projectId: string): OrderTimingLookup {
  const today = useToday();
  const schedule = useSchedule(projectId);
  return useMemo(() => createOrderTimingLookup(schedule, today), [schedule, today]);
}
