import fc from 'fast-check';

import { computeSchedule, findPhase, type PhaseInput, type Schedule } from '@/features/schedule';
import { addDays } from '@/shared/domain/calendarDate';

import {
  applyProposal,
  buildApprovalInputs,
  findProposalProblem,
  type ApprovalInputs,
} from '../domain/proposals';

const PHASES: PhaseInput[] = [
  { id: 'rough-in', name: 'Rough-in', order: 0, durationDays: 10, lagDays: 0, status: 'pending' },
  { id: 'flooring', name: 'Flooring', order: 1, durationDays: 5, lagDays: 2, status: 'pending' },
  { id: 'cabinets', name: 'Cabinets', order: 2, durationDays: 6, lagDays: 0, status: 'pending' },
];
// Rough-in ends on Jan 19, and Flooring runs from Jan 22 to 26.
const SCHEDULE = computeSchedule('2027-01-10', PHASES);

/** Stores `inputs` as the server does. */
function storeInputs(phaseId: string, inputs: ApprovalInputs): Schedule {
  const phases = PHASES.map(phase =>
    phase.id === phaseId
      ? {
          ...phase,
          lagDays: inputs.lagDays ?? phase.lagDays,
          durationDays: inputs.durationDays ?? phase.durationDays,
        }
      : phase,
  );
  return computeSchedule(inputs.projectStartDate ?? SCHEDULE.startDate, phases);
}

test.each([
  ['2027-01-19', '2027-01-26', 'startsTooEarly'],
  ['2027-01-22', '2027-01-21', 'endsBeforeStart'],
  ['2027-01-22', '2028-01-22', 'tooLong'],
  ['2027-01-22', '2027-01-26', 'unchanged'],
  ['2027-01-20', '2027-01-20', null],
])('proposing %s to %s has the problem %s', (newStart, newEnd, expected) => {
  expect(findProposalProblem(SCHEDULE, { phaseId: 'flooring', newStart, newEnd })).toBe(expected);
});

test('an approval gives the phase exactly the proposed dates', () => {
  const phaseIds = fc.constantFrom(...PHASES.map(phase => phase.id));
  const property = fc.property(phaseIds, fc.nat(60), fc.nat(364), (phaseId, offset, extraDays) => {
    const newStart = addDays('2027-01-05', offset);
    const newEnd = addDays(newStart, extraDays);
    const proposed = applyProposal(SCHEDULE, { phaseId, newStart, newEnd });
    fc.pre(proposed !== null);

    const stored = storeInputs(phaseId, buildApprovalInputs(SCHEDULE, proposed, phaseId));

    expect(findPhase(stored, phaseId)).toMatchObject({ startDate: newStart, endDate: newEnd });
  });
  fc.assert(property, { seed: 1 });
});

test('an approval sends only the inputs that change', () => {
  const proposed = storeInputs('flooring', { durationDays: 7 });

  expect(buildApprovalInputs(SCHEDULE, proposed, 'flooring')).toEqual({
    projectStartDate: null,
    lagDays: null,
    durationDays: 7,
  });
});

test('a proposal for a finished phase does not apply', () => {
  const finished = computeSchedule(
    '2027-01-10',
    PHASES.map(phase => ({ ...phase, status: 'done' })),
  );
  const dates = { phaseId: 'flooring', newStart: '2027-01-22', newEnd: '2027-01-28' };

  expect(applyProposal(finished, dates)).toBeNull();
});
