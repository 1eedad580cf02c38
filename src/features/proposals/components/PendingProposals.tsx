import type { ReactNode } from 'react';

import { isProjectOpen } from '@/features/schedule';
import { useRows, useRowsBy } from '@/shared/sync';

import { sortByLatestChange } from '../domain/proposals';
import { ProposalCard } from './ProposalCard';

/** A card for each proposal that waits for a homeowner, in every open project or only `projectId`. */
export function PendingProposals({ projectId }: { projectId?: string }): ReactNode {
  const proposals = useRowsBy('dateProposal', 'status', 'pending');
  const projects = useRows('project').filter(
    project => isProjectOpen(project) && (!projectId || project.id === projectId),
  );

  return projects.flatMap(project =>
    sortByLatestChange(proposals.filter(proposal => proposal.projectId === project.id)).map(
      proposal => (
        <ProposalCard
          key={proposal.id}
          proposal={proposal}
          projectName={projects.length > 1 ? project.name : undefined}
        />
      ),
    ),
  );
}
