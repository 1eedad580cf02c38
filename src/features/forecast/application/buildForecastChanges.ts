import { buildScheduleChanges, findPhase, type Schedule } from '@/features/schedule';
import { updateRow, type Change } from '@/shared/domain/changes';

import { getDeliveryLagDays, type DeliveryLag } from '../domain/removableLag';

/**
 * Returns the changes that turn `planned` into `revised`. Each lag change is also recorded in
 * `deliveryLagDays`, which tells days spent waiting for an item from a lag that the user set.
 */
export function buildForecastChanges(
  projectId: string,
  planned: Schedule,
  revised: Schedule,
  deliveryLags: readonly DeliveryLag[],
): Change[] {
  const deliveryLagChanges = revised.phases.flatMap(({ id, lagDays }) => {
    const addedDays = lagDays - (findPhase(planned, id)?.lagDays ?? lagDays);
    const deliveryLagDays = Math.max(0, getDeliveryLagDays(deliveryLags, id) + addedDays);
    return addedDays === 0 ? [] : updateRow('phase', id, { deliveryLagDays });
  });
  return [...buildScheduleChanges(projectId, planned, revised), ...deliveryLagChanges];
}
