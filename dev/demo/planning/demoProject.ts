import { addDays } from '@/shared/domain/calendarDate';
import { type Change, createRow } from '@/shared/domain/changes';
import { sumBy } from '@/shared/domain/decimal';
import type { CreateFields, Item, Phase, Project } from '@/shared/domain/entities';
import { toMilliunits } from '@/shared/domain/money';

import type { DemoContext } from '../context';

/** Days are offsets from today, and amounts are in the currency's main unit. */
export interface DemoItem
  extends
    Pick<Item, 'name' | 'category'>,
    Partial<Omit<CreateFields<'item'>, 'name' | 'category'>> {
  key: string;
  estimate: number;
  price?: number;
  orderDay?: number;
  arrivalDay?: number;
  warrantyEndDay?: number;
}

export interface DemoPhase extends Pick<Phase, 'name' | 'durationDays' | 'status'> {
  key: string;
  items: DemoItem[];
}

export interface DemoProject extends Pick<Project, 'name' | 'templateKey' | 'status'> {
  key: string;
  roomKey: string;
  startDay: number;
  phases: DemoPhase[];
}

type ParentIds = Pick<Item, 'projectId' | 'phaseId' | 'roomId'>;

function buildItem(
  { today, getId }: DemoContext,
  { key, estimate, price, orderDay, arrivalDay, warrantyEndDay, ...fields }: DemoItem,
  parentIds: ParentIds,
): Change {
  const toDate = (day: number | undefined): string | null =>
    day === undefined ? null : addDays(today, day);
  return createRow('item', getId(`item.${key}`), {
    quantity: 1,
    unit: 'each',
    isAppliance: fields.category === 'appliance',
    estCost: toMilliunits(estimate),
    actualCost: price === undefined ? null : toMilliunits(price),
    orderDate: toDate(orderDay),
    deliveryEstimate: toDate(arrivalDay),
    warrantyUntil: toDate(warrantyEndDay),
    ...parentIds,
    ...fields,
  });
}

export function buildDemoProject(context: DemoContext, project: DemoProject): Change[] {
  const { today, getId } = context;
  const { key, roomKey, startDay, phases, ...projectFields } = project;
  const projectId = getId(`project.${key}`);
  const roomId = getId(`room.${roomKey}`);
  const dayCount = sumBy(phases, phase => phase.durationDays);
  const finishDate = addDays(today, startDay + dayCount - 1);
  return [
    createRow('project', projectId, {
      ...projectFields,
      roomIds: [roomId],
      startDate: addDays(today, startDay),
      plannedDurationDays: dayCount,
      completedAt: project.status === 'completed' ? `${finishDate}T12:00:00Z` : null,
    }),
    ...phases.flatMap(({ key: phaseKey, items, ...phaseFields }, order) => {
      const phaseId = getId(`phase.${key}.${phaseKey}`);
      return [
        createRow('phase', phaseId, { ...phaseFields, projectId, order }),
        ...items.map(item => buildItem(context, item, { projectId, phaseId, roomId })),
      ];
    }),
  ];
}
