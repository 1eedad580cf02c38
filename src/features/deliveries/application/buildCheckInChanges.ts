import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';

import { computeMissingQuantity, type CheckIn } from '../domain/checkIn';

export function buildCheckIn(item: Item, checkIn: CheckIn): Change {
  return updateRow('item', item.id, {
    ...checkIn,
    missingQuantity: computeMissingQuantity(item.quantity, checkIn),
    status: item.status === 'installed' ? 'installed' : 'delivered',
  });
}

/**
 * The replacement shares the original's phase and lead time, which give it an order-by date. It has
 * no estimate, because the original already carries the cost.
 */
export function buildReplacement(original: Item, name: string, quantity: number): Change {
  const { projectId, phaseId, roomId, category, unit, leadTimeDays } = original;
  const { vendor, productUrl, isBlocking } = original;
  return createRow('item', createId(), {
    projectId,
    phaseId,
    roomId,
    category,
    unit,
    leadTimeDays,
    vendor,
    productUrl,
    isBlocking,
    name: name.slice(0, MAX_NAME_LENGTH),
    quantity,
    isQuantityManual: true,
    replacesItemId: original.id,
  });
}
