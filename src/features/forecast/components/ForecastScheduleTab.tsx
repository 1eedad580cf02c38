import type { ReactNode } from 'react';

import { ScheduleTab, type ScheduleTabProps } from '@/features/schedule';

import { usePhaseAnnotator } from '../hooks/usePhaseAnnotator';
import { ProjectForecastBanner } from './ProjectForecastBanner';

/** The Schedule tab with the forecast's banner, delay marks and phase readiness. */
export function ForecastScheduleTab({
  projectId,
  header,
}: Omit<ScheduleTabProps, 'annotatePhases'>): ReactNode {
  const annotatePhases = usePhaseAnnotator(projectId);
  return (
    <ScheduleTab
      projectId={projectId}
      annotatePhases={annotatePhases}
      header={
        <>
          {header}
          <ProjectForecastBanner projectId={projectId} />
        </>
      }
    />
  );
}
