import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import type { Item, Phase } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { useRow, useRowsBy } from '@/shared/sync';

import {
  buildItemRelocation,
  buildPhaseStatusChanges,
  type ItemDestination,
} from '../application/buildPhaseChanges';
import { getCorrectedDuration } from '../domain/phaseStatus';
import type { DatedPhase, Schedule } from '../domain/schedule';
import { insertPhase, removePhase } from '../domain/scheduleEdits';
import type { ScheduleEditor } from './useScheduleEditor';

export type PhaseSheet = 'menu' | 'start' | 'duration' | 'rename' | 'reorder' | 'finish' | 'delete';

export interface PhaseActions {
  readonly sheet: PhaseSheet | null;
  readonly items: readonly Item[];
  /** The duration that would end the phase today, when that differs from the plan. */
  readonly correctedDurationDays: number | null;
  setSheet(sheet: PhaseSheet | null): void;
  /** `edited` is a schedule to store with the status, such as one with a corrected duration. */
  setStatus(status: Phase['status'], edited?: Schedule): Promise<boolean>;
  /** Opens the `finish` sheet when the duration can be corrected, and otherwise finishes at once. */
  requestFinish(): void;
  /** Opens the `delete` sheet when the phase has items, and otherwise deletes at once. */
  requestDeletion(): void;
  renamePhase(name: string): Promise<boolean>;
  movePhase(index: number): Promise<boolean>;
  deletePhase(destination: ItemDestination): Promise<boolean>;
}

export function usePhaseActions(editor: ScheduleEditor, phase: DatedPhase): PhaseActions {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const project = useRow('project', editor.projectId);
  const items = useRowsBy('item', 'phaseId', phase.id);
  const [sheet, setSheet] = useState<PhaseSheet | null>(null);
  const { schedule, saveEdit } = editor;
  const correctedDurationDays = getCorrectedDuration(phase, today);

  const setStatus: PhaseActions['setStatus'] = (status, edited = schedule) =>
    saveEdit(edited, {
      undoMessage: t(`toast.${status}`, { name: phase.name }),
      otherChanges: project && buildPhaseStatusChanges(project, phase.id, status),
    });

  const deletePhase: PhaseActions['deletePhase'] = destination =>
    saveEdit(removePhase(schedule, phase.id), {
      undoMessage: t('toast.deleted', { name: phase.name }),
      otherChanges: buildItemRelocation(items, destination),
    });

  return {
    sheet,
    items,
    correctedDurationDays,
    setSheet,
    setStatus,
    deletePhase,
    requestFinish: () => (correctedDurationDays === null ? setStatus('done') : setSheet('finish')),
    requestDeletion: () =>
      items.length === 0 ? deletePhase({ kind: 'unassigned' }) : setSheet('delete'),
    renamePhase: name =>
      saveEdit(schedule, {
        undoMessage: t('toast.renamed', { name }),
        otherChanges: [updateRow('phase', phase.id, { name })],
      }),
    movePhase: index =>
      saveEdit(insertPhase(schedule, phase, index), {
        undoMessage: t('toast.moved', { name: phase.name }),
      }),
  };
}
