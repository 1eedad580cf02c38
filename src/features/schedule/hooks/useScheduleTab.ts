import { useState } from 'react';

import { useIsProjectEditable, useRow } from '@/shared/sync';

import { isProjectOpen } from '../domain/projectSchedule';
import { findPhase, type DatedPhase, type Schedule } from '../domain/schedule';
import { setPhaseDuration } from '../domain/scheduleEdits';
import { useScheduleEditor, type ScheduleEditor } from './useScheduleEditor';

export interface PhaseSelection {
  /** The selected phase as stored. Defaults to the first unfinished one. */
  readonly phase: DatedPhase | undefined;
  /** Null returns to the default. */
  selectPhase(phaseId: string | null): void;
  /** Shows the schedule with this duration without storing it; null ends the preview. */
  previewDuration(durationDays: number | null): void;
  saveDuration(durationDays: number): void;
}

export interface ScheduleTabModel {
  readonly editor: ScheduleEditor;
  /** The schedule that the current drag would produce, or null outside a drag. */
  readonly preview: Schedule | null;
  /** Undefined when the project is read-only, completed or archived. */
  readonly selection: PhaseSelection | undefined;
}

export function useScheduleTab(projectId: string): ScheduleTabModel {
  const editor = useScheduleEditor(projectId);
  const project = useRow('project', projectId);
  const isEditable =
    useIsProjectEditable(projectId) && project !== undefined && isProjectOpen(project);
  const [selectedPhaseId, selectPhase] = useState<string | null>(null);
  const [previewDays, previewDuration] = useState<number | null>(null);

  const { schedule } = editor;
  const phase =
    findPhase(schedule, selectedPhaseId) ?? schedule.phases.find(({ status }) => status !== 'done');

  const saveDuration = async (durationDays: number): Promise<void> => {
    if (phase) await editor.saveEdit(setPhaseDuration(schedule, phase.id, durationDays));
    previewDuration(null);
  };

  return {
    editor,
    preview:
      phase && previewDays !== null ? setPhaseDuration(schedule, phase.id, previewDays) : null,
    selection: isEditable ? { phase, selectPhase, previewDuration, saveDuration } : undefined,
  };
}
