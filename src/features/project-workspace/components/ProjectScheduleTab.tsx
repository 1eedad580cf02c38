import type { ReactNode } from 'react';

import { ForecastScheduleTab } from '@/features/forecast';
import { CompletionBanner } from '@/features/records';

export function ProjectScheduleTab({ projectId }: { projectId: string }): ReactNode {
  return (
    <ForecastScheduleTab
      projectId={projectId}
      header={<CompletionBanner projectId={projectId} />}
    />
  );
}
