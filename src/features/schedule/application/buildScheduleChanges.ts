import { createRow, deleteRow, updateRow, type Change } from '@/shared/domain/changes';

import { findPhase, type PhaseInput, type Schedule } from '../domain/schedule';

const TIMING_FIELDS = ['order', 'durationDays', 'lagDays'] as const;

function buildPhaseChanges(
  projectId: string,
  original: PhaseInput | undefined,
  phase: PhaseInput,
): Change[] {
  if (!original) {
    const { name, order, durationDays, lagDays } = phase;
    return [createRow('phase', phase.id, { projectId, name, order, durationDays, lagDays })];
  }
  const fields = TIMING_FIELDS.filter(field => original[field] !== phase[field]).map(
    field => [field, phase[field]] as const,
  );
  return fields.length > 0 ? [updateRow('phase', phase.id, Object.fromEntries(fields))] : [];
}

/**
 * Returns the changes that turn `before` into `after`. Only the inputs that differ are written, so
 * edits that two devices make to different phases merge.
 */
export function buildScheduleChanges(
  projectId: string,
  before: Schedule,
  after: Schedule,
): Change[] {
  const { startDate } = after;
  return [
    ...(startDate === before.startDate ? [] : [updateRow('project', projectId, { startDate })]),
    ...after.phases.flatMap(phase =>
      buildPhaseChanges(projectId, findPhase(before, phase.id), phase),
    ),
    ...before.phases
      .filter(phase => !findPhase(after, phase.id))
      .map(phase => deleteRow('phase', phase.id)),
  ];
}
