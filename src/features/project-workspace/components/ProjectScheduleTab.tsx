import type { ReactNode } from 'react';

import { ForecastScheduleTab } from '@/features/forecast';
import { PendingProposals } from '@/features/proposals';
import { CompletionBanner } from '@/features/records';

export function ProjectScheduleTab({ projectId }: { projectId: string }): ReactNode {
  return (
    <ForecastScheduleTab
      projectId={projectId}
      header={
        <>
          <PendingProposals projectId={projectId} />
          <CompletionBanner projectId={projectId} />
        </>
      }
    />
  );
}
