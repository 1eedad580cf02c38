import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchedule } from '@/features/schedule';
import type { DateProposal } from '@/shared/domain/entities';
import { Badge, type Tone } from '@/shared/ui';

import { getProposalState, type ProposalState } from '../domain/proposals';

const STATE_TONES: Record<ProposalState, Tone> = {
  pending: 'info',
  approved: 'success',
  rejected: 'destructive',
  withdrawn: 'neutral',
  outOfDate: 'warning',
};

export function ProposalBadge({ proposal }: { proposal: DateProposal }): ReactNode {
  const { t } = useTranslation('proposals');
  const state = getProposalState(useSchedule(proposal.projectId), proposal);
  return <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />;
}
