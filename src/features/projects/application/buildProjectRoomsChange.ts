import { getProjectTemplate, listTemplateItems } from '@/features/templates';
import { type Change, updateRow } from '@/shared/domain/changes';
import type { Home, Item, Project } from '@/shared/domain/entities';

import type { ProjectRoom } from '../domain/roomSelection';
import { isMeasuredPerRoom } from '../domain/templateItemFields';
import { buildDraftRoomCreations, buildTemplateItemCreation } from './buildTemplateItems';

/**
 * Sets the project's rooms. An added room gets its own copy of each per-room item that the
 * checklist still has. The items of a removed room stay, because they may be ordered.
 */
export function buildProjectRoomsChange(
  project: Project,
  items: readonly Item[],
  rooms: readonly ProjectRoom[],
  units: Home['units'],
): Change[] {
  const addedRooms = rooms.filter(room => !project.roomIds.includes(room.id));
  const itemCreations = listTemplateItems(getProjectTemplate(project.templateKey))
    .filter(isMeasuredPerRoom)
    .flatMap(templateItem => {
      const copies = items.filter(item => item.templateItemId === templateItem.id);
      const [firstCopy] = copies;
      if (!firstCopy) {
        return [];
      }
      const target = { projectId: project.id, phaseId: firstCopy.phaseId, units };
      return addedRooms
        .filter(room => !copies.some(copy => copy.roomId === room.id))
        .map(room =>
          buildTemplateItemCreation(templateItem, { ...target, room, shouldNameRoom: true }),
        );
    });
  return [
    ...buildDraftRoomCreations(rooms),
    updateRow('project', project.id, { roomIds: rooms.map(room => room.id) }),
    ...itemCreations,
  ];
}
