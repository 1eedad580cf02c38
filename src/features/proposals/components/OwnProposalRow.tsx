import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSyncMarker } from '@/features/sync-status';
import type { DateProposal } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useApi, useRow, useRowSyncState } from '@/shared/sync';
import { ActionSheet, ListRow, useDisclosure } from '@/shared/ui';

import { useProposalRequest } from '../hooks/useProposalRequest';
import { ProposalBadge } from './ProposalBadge';

export function OwnProposalRow({ proposal }: { proposal: DateProposal }): ReactNode {
  const { t } = useTranslation('proposals');
  const format = useFormatters();
  const api = useApi();
  const home = useActiveHome();
  const phase = useRow('phase', proposal.phaseId);
  const isSent = useRowSyncState(proposal.id) === 'synced';
  const sheet = useDisclosure();
  const path = { homeId: proposal.homeId, proposalId: proposal.id };
  const withdrawal = useProposalRequest(proposal, {
    sendRequest: () => api.post('/homes/{homeId}/proposals/{proposalId}/withdraw', { path }),
    successMessage: t('own.withdrawn'),
  });

  const title = t('own.title', {
    phaseName: phase?.name ?? t('deletedPhase'),
    dates: format.dateRange(proposal.newStart, proposal.newEnd),
  });
  const canWithdraw = proposal.status === 'pending' && isSent && home?.capabilities.canContribute;

  return (
    <>
      <ListRow
        title={title}
        subtitle={proposal.reason}
        trailing={
          isSent ? <ProposalBadge proposal={proposal} /> : <RowSyncMarker rowId={proposal.id} />
        }
        onPress={canWithdraw ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={title}
          message={t('own.pendingMessage')}
          actions={[
            {
              label: t('own.withdraw'),
              icon: Undo2,
              tone: 'destructive',
              onPress: withdrawal.send,
            },
          ]}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
