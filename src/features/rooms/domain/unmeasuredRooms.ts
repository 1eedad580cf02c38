import type { Item, Room } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { computeSurfaceArea } from './itemQuantity';

export interface UnmeasuredRoom {
  room: Room;
  /** How many items get their quantity once the room is measured. */
  itemCount: number;
}

function isAwaitingMeasurement(item: Item): boolean {
  return (
    item.status === 'to_order' &&
    item.calcKind !== 'none' &&
    item.calcSurface !== 'custom' &&
    !item.isQuantityManual
  );
}

/** Returns the first room that lacks a dimension which an item of the project needs. */
export function findUnmeasuredRoom(reader: HomeReader, projectId: string): UnmeasuredRoom | null {
  const items = reader.listRowsBy('item', 'projectId', projectId).filter(isAwaitingMeasurement);
  const candidates = reader.listRows('room').map(room => ({
    room,
    itemCount: items.filter(
      item => item.roomId === room.id && computeSurfaceArea(room, item) === null,
    ).length,
  }));
  return candidates.find(({ itemCount }) => itemCount > 0) ?? null;
}
