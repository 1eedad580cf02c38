import { findPhase, type Schedule } from '@/features/schedule';
import { updateRow, type Change } from '@/shared/domain/changes';

import { getDeliveryLagDays, type DeliveryLag } from '../domain/removableLag';

/**
 * Records each lag difference between `planned` and `revised` in `deliveryLagDays`, which tells
 * days spent waiting for an item from a lag that the user set.
 */
export function buildDeliveryLagChanges(
  planned: Schedule,
  revised: Schedule,
  deliveryLags: readonly DeliveryLag[],
): Change[] {
  return revised.phases.flatMap(({ id, lagDays }) => {
    const addedDays = lagDays - (findPhase(planned, id)?.lagDays ?? lagDays);
    const deliveryLagDays = Math.max(0, getDeliveryLagDays(deliveryLags, id) + addedDays);
    return addedDays === 0 ? [] : updateRow('phase', id, { deliveryLagDays });
  });
}
