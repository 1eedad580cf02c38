import { type Change, createRow } from '@/shared/domain/changes';

import type { RoomDimensions } from '../domain/roomAreas';

export function buildRoomCreation(
  roomId: string,
  name: string,
  dimensions: Partial<RoomDimensions> = {},
): Change[] {
  return [createRow('room', roomId, { name: name.trim(), ...dimensions })];
}
