import { findPhase, readSchedule } from '@/features/schedule';
import { addDays } from '@/shared/domain/calendarDate';
import { createRow } from '@/shared/domain/changes';

import { HomeClient } from '../accounts/homeClient';
import { addMember } from '../accounts/memberships';
import type { OnlineDemoContext } from './context';

const EXTRA_FLOORING_DAYS = 2;

export const after = ['planning', 'forecast', 'budget', 'mailbox', 'todos'];

/** Adds the partner, and a contractor who has a to-do and asks for more time. */
export async function seedOnline(context: OnlineDemoContext): Promise<void> {
  const { emails, getId, reader } = context;
  const projectId = getId('project.kitchen');
  const project = reader.getRow('project', projectId);
  const phase =
    project && findPhase(readSchedule(reader, project), getId('phase.kitchen.flooring'));
  if (!phase) {
    throw new Error('The demo home has no phase with the key "phase.kitchen.flooring"');
  }

  await addMember(context, { email: emails.cohomeowner, displayName: 'Partner' });
  const contractor = await addMember(context, {
    email: emails.contractor,
    displayName: 'Floor installer',
    projectId,
  });
  await new HomeClient(context.api, context).commit([
    createRow('task', getId('task.subfloor'), {
      projectId,
      title: 'Test the subfloor for moisture',
      dueDate: addDays(phase.startDate, -1),
      assigneeId: contractor.userId,
    }),
  ]);
  await contractor.sharedHome.commit([
    createRow('dateProposal', getId('proposal.flooring'), {
      projectId,
      phaseId: phase.id,
      newStart: phase.startDate,
      newEnd: addDays(phase.endDate, EXTRA_FLOORING_DAYS),
      reason: 'Subfloor needs two more days',
    }),
  ]);
}
