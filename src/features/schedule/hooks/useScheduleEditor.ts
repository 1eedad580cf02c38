import { useTranslation } from 'react-i18next';

import type { Change } from '@/shared/domain/changes';
import { useServices } from '@/shared/ports';
import { useCommit, useRowsBy } from '@/shared/sync';

import { buildScheduleChanges } from '../application/buildScheduleChanges';
import type { Schedule } from '../domain/schedule';
import { compareSchedules } from '../domain/scheduleEffect';
import { useEffectDescription } from './useEffectDescription';
import { useSchedule } from './useSchedule';

interface SaveOptions {
  /** Defaults to the edit's description. */
  undoMessage?: string;
  /** Stored and undone together with the edit. */
  otherChanges?: readonly Change[];
}

export interface ScheduleEditor {
  readonly projectId: string;
  readonly schedule: Schedule;
  /** Says what saving `edited` would do to the finish and to order-by dates. */
  describeEdit(edited: Schedule): string;
  /** Asks if `edited` moves a finished phase. Resolves to false if the user declines. */
  confirmEdit(edited: Schedule): Promise<boolean>;
  /** Asks first if a finished phase would move. Resolves to false if declined or not stored. */
  saveEdit(edited: Schedule, options?: SaveOptions): Promise<boolean>;
}

export function useScheduleEditor(projectId: string): ScheduleEditor {
  const { t } = useTranslation(['schedule', 'common']);
  const { dialogs } = useServices();
  const commit = useCommit();
  const describeEffect = useEffectDescription();
  const schedule = useSchedule(projectId);
  const items = useRowsBy('item', 'projectId', projectId);

  const describeEdit = (edited: Schedule): string =>
    describeEffect(compareSchedules(schedule, edited, items));

  const confirmEdit = async (edited: Schedule): Promise<boolean> => {
    const { movedDonePhases } = compareSchedules(schedule, edited, items);
    if (movedDonePhases.length === 0) return true;
    return dialogs.confirm({
      title: t('confirmMove.title', { count: movedDonePhases.length }),
      message: t('confirmMove.message', {
        names: movedDonePhases.map(phase => phase.name).join(', '),
      }),
      confirmLabel: t('confirmMove.confirm'),
      cancelLabel: t('common:cancel'),
    });
  };

  const saveEdit = async (
    edited: Schedule,
    { undoMessage = describeEdit(edited), otherChanges = [] }: SaveOptions = {},
  ): Promise<boolean> => {
    const changes = [...otherChanges, ...buildScheduleChanges(projectId, schedule, edited)];
    if (changes.length === 0) return true;
    return (await confirmEdit(edited)) && commit(changes, { undoMessage });
  };

  return { projectId, schedule, describeEdit, confirmEdit, saveEdit };
}
