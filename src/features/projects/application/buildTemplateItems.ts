import { buildItemCreation } from '@/features/checklist';
import { buildRoomCreation } from '@/features/rooms';
import type { TemplateItem } from '@/features/templates';
import type { Change } from '@/shared/domain/changes';
import type { Home, Item } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';

import type { ProjectRoom } from '../domain/roomSelection';
import { toItemFields } from '../domain/templateItemFields';

interface TemplateItemTarget extends Pick<Item, 'projectId' | 'phaseId'> {
  room: ProjectRoom | undefined;
  /** Appends the room's name, which tells apart the copies of a per-room item. */
  shouldNameRoom: boolean;
  units: Home['units'];
}

export function buildTemplateItemCreation(
  templateItem: TemplateItem,
  { room, shouldNameRoom, units, ...parentIds }: TemplateItemTarget,
): Change {
  const name = room && shouldNameRoom ? `${templateItem.name} (${room.name})` : templateItem.name;
  return buildItemCreation(createId(), {
    ...toItemFields(templateItem, room, units),
    ...parentIds,
    name: name.slice(0, MAX_NAME_LENGTH),
  });
}

export function buildDraftRoomCreations(rooms: readonly ProjectRoom[]): Change[] {
  return rooms.filter(room => room.isNew).flatMap(room => buildRoomCreation(room.id, room.name));
}
