import { getProjectTemplate, type TemplateItem } from '@/features/templates';
import { type Change, createRow } from '@/shared/domain/changes';
import { sumBy } from '@/shared/domain/decimal';
import type { Home } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

import type { ProjectFormValues } from '../domain/projectFormSchema';
import { isMeasuredPerRoom } from '../domain/templateItemFields';
import { buildDraftRoomCreations, buildTemplateItemCreation } from './buildTemplateItems';

/** Returns one mutation: the new rooms, the project, and its template's phases and items. */
export function buildProjectCreation(
  projectId: string,
  { templateKey, name, startDate, rooms }: ProjectFormValues,
  units: Home['units'],
): Change[] {
  const { phases } = getProjectTemplate(templateKey);
  const mainRoom = templateKey === 'multiroom' ? undefined : rooms[0];

  const buildItems = (item: TemplateItem, phaseId: string): Change[] => {
    const itemRooms = isMeasuredPerRoom(item) ? rooms : [mainRoom];
    const shouldNameRoom = itemRooms.length > 1;
    return itemRooms.map(room =>
      buildTemplateItemCreation(item, { projectId, phaseId, room, shouldNameRoom, units }),
    );
  };

  return [
    ...buildDraftRoomCreations(rooms),
    createRow('project', projectId, {
      name,
      templateKey,
      startDate,
      roomIds: rooms.map(room => room.id),
      plannedDurationDays: sumBy(phases, phase => phase.durationDays),
    }),
    ...phases.flatMap(({ name: phaseName, durationDays, items }, order) => {
      const phaseId = createId();
      return [
        createRow('phase', phaseId, { projectId, name: phaseName, order, durationDays }),
        ...items.flatMap(item => buildItems(item, phaseId)),
      ];
    }),
  ];
}
