import {
  createOrderTimingLookup,
  isProjectOpen,
  readSchedule,
  type OrderTiming,
  type Schedule,
} from '@/features/schedule';
import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import { sumBy } from '@/shared/domain/decimal';
import type { Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

export const ORDER_NEXT_WINDOW_DAYS = 14;

const WEEK_DAYS = 7;

/** What postponing one order does to the planned finish, whatever the other items do. */
export type WaitingCost =
  | { readonly kind: 'notBlocking' | 'phaseStarted' }
  | { readonly kind: 'deadline'; readonly lastSafeDate: CalendarDate }
  | { readonly kind: 'finishDelay'; readonly dayCount: number };

export interface OrderNextEntry {
  readonly item: Item;
  readonly project: Project;
  readonly timing: OrderTiming;
  readonly waitingCost: WaitingCost;
}

function computeWaitingCost(
  schedule: Schedule,
  item: Pick<Item, 'isBlocking'>,
  timing: OrderTiming,
): WaitingCost {
  if (!item.isBlocking) {
    return { kind: 'notBlocking' };
  }
  if (timing.phase.status !== 'pending') {
    return { kind: 'phaseStarted' };
  }
  const laterPhases = schedule.phases.filter(phase => phase.startDate > timing.phase.startDate);
  const slackDays = sumBy(laterPhases, phase => phase.lagDays);
  const daysLeft = timing.daysUntilOrderBy + slackDays;
  return daysLeft < 0
    ? { kind: 'finishDelay', dayCount: -daysLeft }
    : { kind: 'deadline', lastSafeDate: addDays(timing.orderByDate, slackDays) };
}

function listProjectEntries(
  reader: HomeReader,
  project: Project,
  today: CalendarDate,
): OrderNextEntry[] {
  const schedule = readSchedule(reader, project);
  const getOrderTiming = createOrderTimingLookup(schedule, today);
  return reader.listRowsBy('item', 'projectId', project.id).flatMap(item => {
    const timing = item.status === 'to_order' ? getOrderTiming(item) : null;
    return timing && timing.daysUntilOrderBy <= ORDER_NEXT_WINDOW_DAYS
      ? { item, project, timing, waitingCost: computeWaitingCost(schedule, item, timing) }
      : [];
  });
}

/** Lists the open projects' items that are late or due soon, by date and then longest lead time. */
export function listOrderNext(reader: HomeReader, today: CalendarDate): OrderNextEntry[] {
  return reader
    .listRows('project')
    .filter(isProjectOpen)
    .flatMap(project => listProjectEntries(reader, project, today))
    .sort(
      ({ timing: first }, { timing: second }) =>
        first.daysUntilOrderBy - second.daysUntilOrderBy ||
        second.leadTimeDays - first.leadTimeDays,
    );
}

export function getOrderNextGroup({ daysUntilOrderBy }: OrderTiming): 'late' | 'week' | 'later' {
  if (daysUntilOrderBy < 0) {
    return 'late';
  }
  return daysUntilOrderBy <= WEEK_DAYS ? 'week' : 'later';
}
