import { useMemo } from 'react';

import { isProjectOpen, useSchedule, type Schedule } from '@/features/schedule';
import { useToday } from '@/shared/ports';
import { useRow, useRowsBy } from '@/shared/sync';

import { computeForecast, type Forecast } from '../domain/forecast';
import { summarizeSupply, type SupplyByPhaseId } from '../domain/phaseSupply';

export interface ProjectForecast {
  readonly planned: Schedule;
  readonly supply: SupplyByPhaseId;
  readonly forecast: Forecast;
}

/** Returns null for a project that is completed, archived or unknown. */
export function useProjectForecast(projectId: string): ProjectForecast | null {
  const today = useToday();
  const project = useRow('project', projectId);
  const items = useRowsBy('item', 'projectId', projectId);
  const planned = useSchedule(projectId);
  const isOpen = project !== undefined && isProjectOpen(project);

  return useMemo(() => {
    if (!isOpen) return null;
    const supply = summarizeSupply(items, today);
    return { planned, supply, forecast: computeForecast(planned, supply, today) };
  }, [isOpen, items, planned, today]);
}

/** A project is at risk while its forecast finish is later than its planned one. */
export function useIsProjectAtRisk(projectId: string): boolean {
  return (useProjectForecast(projectId)?.forecast.finishShiftDays ?? 0) > 0;
}
