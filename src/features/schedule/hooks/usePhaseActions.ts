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
import {
  computeDateCorrection,
  type DateCorrection,
  type MilestoneStatus,
} from '../domain/phaseStatus';
import type { DatedPhase, Schedule } from '../domain/schedule';
import { insertPhase, removePhase } from '../domain/scheduleEdits';
import type { ScheduleEditor } from './useScheduleEditor';

export type PhaseSheet =
  'menu' | 'start' | 'duration' | 'rename' | 'reorder' | 'delete' | MilestoneStatus;

export interface PhaseActions {
  readonly sheet: PhaseSheet | null;
  readonly items: readonly Item[];
  getDateCorrection(status: MilestoneStatus): DateCorrection | null;
  setSheet(sheet: PhaseSheet | null): void;
  /** `edited` is a schedule to store with the status, such as one with a corrected duration. */
  setStatus(status: Phase['status'], edited?: Schedule): Promise<boolean>;
  /** Opens the sheet named `status` when a date can be corrected, and otherwise sets it at once. */
  requestStatus(status: MilestoneStatus): void;
  /** Opens the `delete` sheet when the phase has items, and otherwise deletes at once. */
  requestDeletion(): void;
  renamePhase(name: string): Promise<boolean>;
  movePhase(index: number): Promise<boolean>;
  deletePhase(destination: ItemDestination): Promise<boolean>;
}

export function usePhaseActions(
  editor: ScheduleEditor,
  phase: DatedPhase,
  onFinished: () => void,
): PhaseActions {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const project = useRow('project', editor.projectId);
  const items = useRowsBy('item', 'phaseId', phase.id);
  const [sheet, setSheet] = useState<PhaseSheet | null>(null);
  const { schedule, saveEdit } = editor;

  const getDateCorrection: PhaseActions['getDateCorrection'] = status =>
    computeDateCorrection(schedule, phase, status, today);

  const setStatus: PhaseActions['setStatus'] = async (status, edited = schedule) => {
    const wasSaved = await saveEdit(edited, {
      undoMessage: t(`toast.${status}`, { name: phase.name }),
      otherChanges: project && buildPhaseStatusChanges(project, phase.id, status),
    });
    if (wasSaved && status === 'done') onFinished();
    return wasSaved;
  };

  const deletePhase: PhaseActions['deletePhase'] = destination =>
    saveEdit(removePhase(schedule, phase.id), {
      undoMessage: t('toast.deleted', { name: phase.name }),
      otherChanges: buildItemRelocation(items, destination),
    });

  return {
    sheet,
    items,
    getDateCorrection,
    setSheet,
    setStatus,
    deletePhase,
    requestStatus: status => (getDateCorrection(status) ? setSheet(status) : setStatus(status)),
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
