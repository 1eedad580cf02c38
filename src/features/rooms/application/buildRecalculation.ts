import { type Change, updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { calculateItemQuantity } from '../domain/itemQuantity';
import { getQuantitySource } from '../domain/linkedItems';
import type { HomeUnits } from '../domain/measurements';
import { UNMEASURED_ROOM, type RoomDimensions } from '../domain/roomAreas';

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
    // All three fields are written, so a per-field merge cannot mix this with another device's edit.
    return isOutdated ? [updateRow('item', item.id, { ...result, isQuantityManual: false })] : [];
  });
}

/** Recalculates each of `items` from the room that `reader` has for it. */
export function buildHomeRecalculation(
  reader: HomeReader,
  items: readonly Item[],
  units: HomeUnits,
): Change[] {
  return items.flatMap(item => {
    const room = item.roomId ? reader.getRow('room', item.roomId) : undefined;
    return buildRecalculation(room ?? UNMEASURED_ROOM, [item], units);
  });
}
