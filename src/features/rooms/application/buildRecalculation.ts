import { type Change, updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';

import { calculateItemQuantity } from '../domain/itemQuantity';
import { getQuantitySource } from '../domain/linkedItems';
import type { HomeUnits } from '../domain/measurements';
import type { RoomDimensions } from '../domain/roomAreas';

/** Rewrites the quantities among `items` that follow their room and no longer match it. */
export function buildRecalculation(
  room: RoomDimensions,
  items: readonly Item[],
  units: HomeUnits,
): Change[] {
  return items.flatMap(item => {
    const result =
      getQuantitySource(item) === 'calculated' && calculateItemQuantity(room, item, units);
    const isOutdated = result && (result.quantity !== item.quantity || result.unit !== item.unit);
    // The unit is always written with the quantity, so a per-field merge cannot mix two results.
    return isOutdated ? [updateRow('item', item.id, result)] : [];
  });
}
