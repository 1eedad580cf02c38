import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow, useSyncStatus } from '@/shared/sync';
import { LoadingState, MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { ProposalDetail } from '../components/ProposalDetail';

export function ProposalReviewScreen({
  route,
}: StaticScreenProps<{ proposalId: string }>): ReactNode {
  const { t } = useTranslation('proposals');
  const proposal = useRow('dateProposal', route.params.proposalId);
  // A push message can open this screen before the pull that brings its proposal.
  const { isSyncing } = useSyncStatus();
  if (!proposal && !isSyncing) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('review.title')} />
      {proposal ? <ProposalDetail proposal={proposal} /> : <LoadingState />}
    </Screen>
  );
}
