import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasWorkStarted, useScheduleEditor, type Schedule } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useIsProjectEditable, useRowsBy } from '@/shared/sync';

import { buildDeliveryLagChanges } from '../application/buildDeliveryLagChanges';
import { computeRevisedSchedule, type Delay } from '../domain/forecast';
import { listItemDelays } from '../domain/itemDelay';
import { useProjectForecast } from './useProjectForecast';

export interface ForecastPreview {
  readonly planned: Schedule;
  readonly revised: Schedule;
  /** Late phases, then late items. Empty when the project is on schedule. */
  readonly delays: readonly Delay[];
  readonly isProjectPostponed: boolean;
  readonly isEditable: boolean;
  readonly effectText: string;
  applyForecast(): Promise<void>;
}

export function useForecastPreview(projectId: string): ForecastPreview {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const format = useFormatters();
  const today = useToday();
  const editor = useScheduleEditor(projectId);
  const projectForecast = useProjectForecast(projectId);
  const items = useRowsBy('item', 'projectId', projectId);
  const phases = useRowsBy('phase', 'projectId', projectId);
  const isEditable = useIsProjectEditable(projectId);

  const planned = editor.schedule;
  const revised = projectForecast
    ? computeRevisedSchedule(planned, projectForecast.supply, today)
    : planned;
  const delays = projectForecast
    ? [
        ...projectForecast.forecast.delays.filter(delay => delay.kind !== 'item'),
        ...listItemDelays(planned, items, today),
      ]
    : [];

  return {
    planned,
    revised,
    delays,
    isProjectPostponed: !hasWorkStarted(planned) && revised.startDate !== planned.startDate,
    isEditable,
    effectText: editor.describeEdit(revised),
    applyForecast: async () => {
      const wasSaved = await editor.saveEdit(revised, {
        undoMessage: t('preview.applied', { date: format.date(revised.finishDate) }),
        otherChanges: buildDeliveryLagChanges(planned, revised, phases),
      });
      if (wasSaved) navigation.goBack();
    },
  };
}
