import {
  countDaysInRange,
  findPhase,
  getEarliestPhaseStart,
  MAX_DURATION_DAYS,
  setPhaseDates,
  type DatedPhase,
  type Schedule,
} from '@/features/schedule';
import type { Schemas } from '@/shared/api';
import type { DateProposal } from '@/shared/domain/entities';

export type ProposedDates = Pick<DateProposal, 'phaseId' | 'newStart' | 'newEnd'>;
export type ApprovalInputs = Omit<Schemas['ProposalApproval'], 'baseRevision'>;
export type ProposalProblem = 'startsTooEarly' | 'endsBeforeStart' | 'tooLong' | 'unchanged';

/** A proposal as the contractor or the homeowner sees it. */
export type ProposalState = DateProposal['status'] | 'outOfDate';

export function listProposablePhases(schedule: Schedule): DatedPhase[] {
  return schedule.phases.filter(phase => phase.status !== 'done');
}

export function findProposalProblem(
  schedule: Schedule,
  { phaseId, newStart, newEnd }: ProposedDates,
): ProposalProblem | null {
  const phase = findPhase(schedule, phaseId);
  if (newStart < (getEarliestPhaseStart(schedule, phaseId) ?? newStart)) return 'startsTooEarly';
  if (newEnd < newStart) return 'endsBeforeStart';
  if (countDaysInRange({ startDate: newStart, endDate: newEnd }) > MAX_DURATION_DAYS) {
    return 'tooLong';
  }
  return phase?.startDate === newStart && phase.endDate === newEnd ? 'unchanged' : null;
}

/** Returns null if the phase is finished or deleted, or can no longer take exactly these dates. */
export function applyProposal(
  schedule: Schedule,
  { phaseId, newStart, newEnd }: ProposedDates,
): Schedule | null {
  if (findPhase(schedule, phaseId)?.status === 'done') return null;
  return setPhaseDates(schedule, phaseId, { startDate: newStart, endDate: newEnd });
}

export function getProposalState(schedule: Schedule, proposal: DateProposal): ProposalState {
  const isOutOfDate = proposal.status === 'pending' && !applyProposal(schedule, proposal);
  return isOutOfDate ? 'outOfDate' : proposal.status;
}

/** Returns only the inputs that differ, so that an approval overwrites no other edit. */
export function buildApprovalInputs(
  before: Schedule,
  after: Schedule,
  phaseId: string,
): ApprovalInputs {
  const [oldPhase, newPhase] = [findPhase(before, phaseId), findPhase(after, phaseId)];
  return {
    projectStartDate: after.startDate === before.startDate ? null : after.startDate,
    lagDays: newPhase?.lagDays === oldPhase?.lagDays ? null : newPhase?.lagDays,
    durationDays: newPhase?.durationDays === oldPhase?.durationDays ? null : newPhase?.durationDays,
  };
}

export function hasSameDates(first: Schedule, second: Schedule): boolean {
  const serialize = ({ phases }: Schedule): string =>
    phases.map(({ id, startDate, endDate }) => `${id} ${startDate} ${endDate}`).join();
  return serialize(first) === serialize(second);
}

/** The latest to be made or decided comes first. */
export function sortByLatestChange(proposals: readonly DateProposal[]): DateProposal[] {
  const getChangeTime = ({ timestamps }: DateProposal): number =>
    Math.max(0, ...Object.values(timestamps));
  return [...proposals].sort((first, second) => getChangeTime(second) - getChangeTime(first));
}
