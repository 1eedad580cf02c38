import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, hasErrorStatus, useRequestFailureText } from '@/shared/api';
import type { DateProposal, EntityRows } from '@/shared/domain/entities';
import { useSyncEngine } from '@/shared/sync';
import { showToast } from '@/shared/ui';

interface ProposalRequestOptions {
  sendRequest(): Promise<{ rows: EntityRows }>;
  successMessage: string;
}

export interface ProposalRequest {
  isPending: boolean;
  send(): void;
}

/** Runs one online request about `proposal`, stores its rows, and reports the outcome. */
export function useProposalRequest(
  { id, homeId }: DateProposal,
  { sendRequest, successMessage }: ProposalRequestOptions,
): ProposalRequest {
  const { t } = useTranslation('proposals');
  const engine = useSyncEngine();
  const getGenericText = useRequestFailureText();

  const getFailureText = (error: Error): string => {
    const status = engine.data.getHome(homeId).reader.getRow('dateProposal', id)?.status;
    if (status && status !== 'pending') return t(`errors.already.${status}`);
    if (hasErrorCode(error, 'proposal_not_pending')) return t('errors.notPending');
    if (hasErrorCode(error, 'schedule_changed')) return t('errors.scheduleChanged');
    return hasErrorStatus(error, 402) ? t('errors.readOnly') : getGenericText(error);
  };

  const { isPending, mutate } = useMutation({
    mutationFn: async () => {
      const { rows } = await sendRequest();
      showToast({ message: successMessage });
      await engine.applyRows(homeId, rows);
    },
    onError: async error => {
      // The pull brings the other member's decision, or the schedule that they changed.
      await engine.syncNow();
      showToast({ message: getFailureText(error), isError: true });
    },
  });

  return { isPending, send: () => mutate() };
}
