import { buildDeliveryLagReset, useScheduleEditor } from '@/features/schedule';
import { useToday } from '@/shared/ports';
import { useCommit, useIsProjectEditable, useRowsBy } from '@/shared/sync';

import { buildDeliveryLagChanges } from '../application/buildDeliveryLagChanges';
import { findRemovableLag, type RemovableLag } from '../domain/removableLag';
import { useProjectForecast } from './useProjectForecast';

interface RemovableLagOffer extends RemovableLag {
  readonly effectText: string;
  removeLag(): Promise<boolean>;
  keepLag(): Promise<boolean>;
}

/** Returns null while the project has a delay, since its lags are then absorbing it. */
export function useRemovableLag(projectId: string): RemovableLagOffer | null {
  const today = useToday();
  const commit = useCommit();
  const editor = useScheduleEditor(projectId);
  const projectForecast = useProjectForecast(projectId);
  const phases = useRowsBy('phase', 'projectId', projectId);
  const isEditable = useIsProjectEditable(projectId);
  if (!projectForecast || projectForecast.forecast.mainDelay || !isEditable) return null;

  const { planned, supply } = projectForecast;
  const lag = findRemovableLag(planned, phases, supply, today);
  return (
    lag && {
      ...lag,
      effectText: editor.describeEdit(lag.schedule),
      removeLag: () =>
        editor.saveEdit(lag.schedule, {
          otherChanges: buildDeliveryLagChanges(planned, lag.schedule, phases),
        }),
      keepLag: () => commit([buildDeliveryLagReset(lag.phase.id)]),
    }
  );
}
