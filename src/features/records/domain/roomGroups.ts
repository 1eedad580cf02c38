import { getLaterDate, type CalendarDate } from '@/shared/domain/calendarDate';
import type { RecordEntry, Room } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { memoize } from '@/shared/domain/memoize';

export interface RoomGroup {
  /** Null for the entries that belong to no room. */
  room: Room | null;
  entries: RecordEntry[];
}

/** A professional without a room is listed in each room of their project. */
function listEntryRooms(reader: HomeReader, entry: RecordEntry): Room[] {
  if (entry.roomId) {
    const room = reader.getRow('room', entry.roomId);
    return room ? [room] : [];
  }
  if (entry.kind !== 'professional' || !entry.projectId) return [];
  const roomIds = reader.getRow('project', entry.projectId)?.roomIds ?? [];
  return roomIds.flatMap(roomId => reader.getRow('room', roomId) ?? []);
}

/** The empty string, which sorts before every date, when no entry has a date. */
function computeLatestDate({ entries }: RoomGroup): CalendarDate {
  return entries.reduce((latestDate, entry) => getLaterDate(latestDate, entry.date ?? ''), '');
}

/** Groups the home's entries: the room with the most recent work first, and no room last. */
export function groupEntriesByRoom(reader: HomeReader): RoomGroup[] {
  const groupsByRoom = new Map<Room | null, RoomGroup>();
  for (const entry of reader.listRows('recordEntry')) {
    const rooms = listEntryRooms(reader, entry);
    for (const room of rooms.length > 0 ? rooms : [null]) {
      const group = groupsByRoom.get(room) ?? { room, entries: [] };
      group.entries.push(entry);
      groupsByRoom.set(room, group);
    }
  }
  const getLatestDate = memoize(computeLatestDate);
  return [...groupsByRoom.values()].sort((first, second) => {
    if (!first.room || !second.room) return first.room ? -1 : 1;
    return (
      getLatestDate(second).localeCompare(getLatestDate(first)) ||
      first.room.name.localeCompare(second.room.name)
    );
  });
}

export function findRoomGroup(
  groups: readonly RoomGroup[],
  roomId: string | null | undefined,
): RoomGroup | undefined {
  return groups.find(({ room }) => (room?.id ?? null) === roomId);
}
