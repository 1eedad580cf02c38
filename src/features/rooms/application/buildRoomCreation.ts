import { type Change, createRow } from '@/shared/domain/changes';

/** Creates an unmeasured room. */
export function buildRoomCreation(roomId: string, name: string): Change[] {
  return [createRow('room', roomId, { name: name.trim() })];
}
