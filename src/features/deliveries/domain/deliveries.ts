import { getExpectedDate } from '@/features/forecast';
import { isProjectOpen } from '@/features/schedule';
import { countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

const WEEK_DAYS = 7;

export const DELIVERY_GROUPS = ['overdue', 'today', 'week', 'later', 'undated'] as const;

export type DeliveryGroup = (typeof DELIVERY_GROUPS)[number];

export interface ProjectItem {
  readonly item: Item;
  readonly project: Project;
}

export interface Delivery extends ProjectItem {
  readonly expectedDate: CalendarDate | null;
  /** Negative when the delivery is overdue, and infinite when it has no date. */
  readonly daysUntilArrival: number;
  readonly group: DeliveryGroup;
}

export interface OpenReturn extends ProjectItem {
  readonly returnDeadline: CalendarDate;
}

function getDeliveryGroup(daysUntilArrival: number): DeliveryGroup {
  if (daysUntilArrival < 0) {
    return 'overdue';
  }
  if (daysUntilArrival === 0) {
    return 'today';
  }
  if (daysUntilArrival <= WEEK_DAYS) {
    return 'week';
  }
  return Number.isFinite(daysUntilArrival) ? 'later' : 'undated';
}

function listOpenItems(reader: HomeReader, isIncluded: (item: Item) => boolean): ProjectItem[] {
  return reader
    .listRows('project')
    .filter(isProjectOpen)
    .flatMap(project =>
      reader
        .listRowsBy('item', 'projectId', project.id)
        .filter(isIncluded)
        .map(item => ({ item, project })),
    );
}

export function isInTransit(item: Pick<Item, 'status'>): boolean {
  return item.status === 'ordered' || item.status === 'shipped';
}

/** Lists the open projects' ordered and shipped items, soonest first. */
export function listDeliveries(reader: HomeReader, today: CalendarDate): Delivery[] {
  return listOpenItems(reader, isInTransit)
    .map(({ item, project }) => {
      const expectedDate = getExpectedDate(item);
      const daysUntilArrival = expectedDate ? countDaysBetween(today, expectedDate) : Infinity;
      const group = getDeliveryGroup(daysUntilArrival);
      return { item, project, expectedDate, daysUntilArrival, group };
    })
    .sort((first, second) => first.daysUntilArrival - second.daysUntilArrival || 0);
}

/** Lists delivered items that can still be returned, nearest deadline first. */
export function listOpenReturns(reader: HomeReader, today: CalendarDate): OpenReturn[] {
  return listOpenItems(reader, item => item.status === 'delivered')
    .flatMap(({ item, project }) => {
      const { returnDeadline } = item;
      return returnDeadline && returnDeadline >= today ? { item, project, returnDeadline } : [];
    })
    .sort((first, second) => countDaysBetween(second.returnDeadline, first.returnDeadline));
}
