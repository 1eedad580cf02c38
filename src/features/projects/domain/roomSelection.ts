import { UNMEASURED_ROOM } from '@/features/rooms';
import type { Project, Room } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

/** Keeps a project with its per-room items within one mutation of 500 changes. */
export const MAX_PROJECT_ROOM_COUNT = 40;

/** A stored room, or one that is created together with the project. */
export type ProjectRoom = Pick<
  Room,
  'id' | 'name' | 'lengthFt' | 'widthFt' | 'heightFt' | 'openingsSqFt'
> & { isNew?: boolean };

export function createDraftRoom(name: string): ProjectRoom {
  return { ...UNMEASURED_ROOM, id: createId(), name, isNew: true };
}

export function toggleRoom(selection: readonly ProjectRoom[], room: ProjectRoom): ProjectRoom[] {
  const otherRooms = selection.filter(selected => selected.id !== room.id);
  return otherRooms.length < selection.length ? otherRooms : [...selection, room];
}

/** Selects the room called `name`, ignoring case, and drafts one only if the home has none. */
export function selectRoomByName(
  selection: readonly ProjectRoom[],
  storedRooms: readonly ProjectRoom[],
  name: string,
): ProjectRoom[] {
  const hasName = (room: ProjectRoom): boolean => room.name.toLowerCase() === name.toLowerCase();
  return selection.some(hasName)
    ? [...selection]
    : [...selection, storedRooms.find(hasName) ?? createDraftRoom(name)];
}

export interface RoomSuggestion {
  /** Lowercase text that the name of a fitting room contains. */
  keyword: string;
  /** The name of the room to draft when no stored room fits. */
  name: string;
}

/** Every stored room fits the multi-room template; one room fits any other. */
export function suggestRooms(
  templateKey: Project['templateKey'],
  storedRooms: readonly ProjectRoom[],
  { keyword, name }: RoomSuggestion,
): ProjectRoom[] {
  const matches =
    templateKey === 'multiroom'
      ? storedRooms.slice(0, MAX_PROJECT_ROOM_COUNT)
      : storedRooms.filter(room => room.name.toLowerCase().includes(keyword)).slice(0, 1);
  return matches.length > 0 ? matches : [createDraftRoom(name)];
}
