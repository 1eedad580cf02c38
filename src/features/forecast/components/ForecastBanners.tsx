import type { ReactNode } from 'react';

import { isProjectOpen } from '@/features/schedule';
import { useRows } from '@/shared/sync';

import { ProjectForecastBanner } from './ProjectForecastBanner';

/** At most one banner for each open project of the home. */
export function ForecastBanners(): ReactNode {
  const projects = useRows('project').filter(isProjectOpen);
  return projects.map(({ id, name }) => (
    <ProjectForecastBanner
      key={id}
      projectId={id}
      projectName={projects.length > 1 ? name : undefined}
    />
  ));
}
