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
import { memoize } from '@/shared/domain/memoize';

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

function computeWaitingCost(schedule: Schedule, timing: OrderTiming): WaitingCost {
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
  const getWaitingCost = memoize((timing: OrderTiming) => computeWaitingCost(schedule, timing));
  const entries: OrderNextEntry[] = [];
  for (const item of reader.listRowsBy('item', 'projectId', project.id)) {
    const timing = item.status === 'to_order' ? getOrderTiming(item) : null;
    if (timing && timing.daysUntilOrderBy <= ORDER_NEXT_WINDOW_DAYS) {
      const waitingCost: WaitingCost = item.isBlocking
        ? getWaitingCost(timing)
        : { kind: 'notBlocking' };
      entries.push({ item, project, timing, waitingCost });
    }
  }
  return entries;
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
