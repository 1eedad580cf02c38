import { useTranslation } from 'react-i18next';

import { useMemberNameLookup } from '@/features/members';
import { findPhase, readSchedule, useScheduleEditor, type Schedule } from '@/features/schedule';
import { ApiError } from '@/shared/api';
import type { DateProposal, EntityRows } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useApi, useIsOnline, useIsProjectEditable, useSyncEngine } from '@/shared/sync';

import { applyProposal, buildApprovalInputs, hasSameDates } from '../domain/proposals';
import { useProposalRequest, type ProposalRequest } from './useProposalRequest';

export interface ProposalReview {
  title: string;
  subtitle: string;
  schedule: Schedule;
  /** The schedule after approval, or null when the proposal is out of date. */
  proposedSchedule: Schedule | null;
  effectText: string;
  canDecide: boolean;
  isOnline: boolean;
  approval: ProposalRequest;
  rejection: ProposalRequest;
}

export function useProposalReview(proposal: DateProposal): ProposalReview {
  const { t } = useTranslation('proposals');
  const format = useFormatters();
  const api = useApi();
  const engine = useSyncEngine();
  const getMemberName = useMemberNameLookup();
  const { homeId, projectId, phaseId, reason } = proposal;
  const { schedule, describeEdit, confirmEdit } = useScheduleEditor(projectId);

  const proposedSchedule = applyProposal(schedule, proposal);
  const effectText = proposedSchedule ? describeEdit(proposedSchedule) : t('review.outOfDate');
  const phaseName = findPhase(schedule, phaseId)?.name ?? t('deletedPhase');
  const path = { homeId, proposalId: proposal.id };

  const sendApproval = async (): Promise<{ rows: EntityRows }> => {
    // Unsent edits are part of the schedule on screen, so the server must have them first.
    await engine.syncNow();
    const { reader, replica, edits } = engine.data.getHome(homeId);
    if (edits.outbox.listPendingEntries().length > 0) throw new ApiError(null, 'network');
    const project = reader.getRow('project', projectId);
    if (!project || !proposedSchedule || !hasSameDates(readSchedule(reader, project), schedule)) {
      throw new ApiError(409, 'schedule_changed');
    }
    const body = {
      baseRevision: replica.cursor?.revision ?? 0,
      ...buildApprovalInputs(schedule, proposedSchedule, phaseId),
    };
    return api.post('/homes/{homeId}/proposals/{proposalId}/approve', { path, body });
  };

  const approval = useProposalRequest(proposal, {
    sendRequest: sendApproval,
    successMessage: t('review.approved', {
      date: format.date((proposedSchedule ?? schedule).finishDate),
    }),
  });
  const rejection = useProposalRequest(proposal, {
    sendRequest: () => api.post('/homes/{homeId}/proposals/{proposalId}/reject', { path }),
    successMessage: t('review.rejected'),
  });

  const confirmAndApprove = async (): Promise<void> => {
    if (proposedSchedule && (await confirmEdit(proposedSchedule))) approval.send();
  };

  return {
    title: t('review.asks', {
      name: getMemberName(proposal.proposerId),
      dates: format.dateRange(proposal.newStart, proposal.newEnd),
    }),
    subtitle: reason ? t('withReason', { text: phaseName, reason }) : phaseName,
    schedule,
    proposedSchedule,
    effectText,
    canDecide: useIsProjectEditable(projectId),
    isOnline: useIsOnline(),
    approval: { ...approval, send: confirmAndApprove },
    rejection,
  };
}
