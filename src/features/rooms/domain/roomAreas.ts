import type { Room } from '@/shared/domain/entities';

export type RoomDimensions = Pick<Room, 'lengthFt' | 'widthFt' | 'heightFt' | 'openingsSqFt'>;

export const UNMEASURED_ROOM: RoomDimensions = {
  lengthFt: null,
  widthFt: null,
  heightFt: null,
  openingsSqFt: 0,
};

/** Returns null while the length or the width is missing. */
export function computeFloorArea({ lengthFt, widthFt }: RoomDimensions): number | null {
  return lengthFt && widthFt ? lengthFt * widthFt : null;
}

/** Returns the area of the four walls including openings, or null while a dimension is missing. */
export function computeGrossWallArea({
  lengthFt,
  widthFt,
  heightFt,
}: RoomDimensions): number | null {
  return lengthFt && widthFt && heightFt ? 2 * (lengthFt + widthFt) * heightFt : null;
}

/** Also returns null when merged offline edits left the openings as large as the walls. */
export function computeNetWallArea(room: RoomDimensions): number | null {
  const grossSqFt = computeGrossWallArea(room);
  return grossSqFt !== null && grossSqFt > room.openingsSqFt ? grossSqFt - room.openingsSqFt : null;
}
