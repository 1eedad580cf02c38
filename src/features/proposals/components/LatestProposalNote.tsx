import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRow, useRowsBy } from '@/shared/sync';
import { Text } from '@/shared/ui';

import { sortByLatestChange } from '../domain/proposals';
import { ProposalBadge } from './ProposalBadge';

/** One line with the status of the contractor's latest proposal for `projectId`. */
export function LatestProposalNote({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('proposals');
  const [proposal] = sortByLatestChange(useRowsBy('dateProposal', 'projectId', projectId));
  const phase = useRow('phase', proposal?.phaseId);
  if (!proposal || !phase || proposal.status === 'withdrawn') return null;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="secondary" color="foreground" className="max-w-full">
        {t('own.latest', { phaseName: phase.name })}
      </Text>
      <ProposalBadge proposal={proposal} />
    </View>
  );
}
