import { listUpcomingPayments } from '@/features/budget';
import { createOrderTimingLookup, isProjectOpen, readSchedule } from '@/features/schedule';
import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Capabilities } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

/** A digest names what is late, due that day, or due within this many days after it. */
const NOTICE_DAY_COUNT = 2;

interface Deadline {
  name: string;
  date: CalendarDate;
}

export interface Digest {
  date: CalendarDate;
  /** Item names, most urgent first. */
  orders: string[];
  /** Labor entry names, most urgent first. */
  payments: string[];
}

type PlanLimits = Pick<Capabilities, 'canUseBudget' | 'readOnlyProjectIds'>;

const NO_LIMITS: PlanLimits = { canUseBudget: true, readOnlyProjectIds: [] };

function listOrderDeadlines(
  reader: HomeReader,
  today: CalendarDate,
  lastDate: CalendarDate,
  limits: PlanLimits,
): Deadline[] {
  return reader
    .listRows('project')
    .filter(project => isProjectOpen(project) && !limits.readOnlyProjectIds.includes(project.id))
    .flatMap(project => {
      const getOrderTiming = createOrderTimingLookup(readSchedule(reader, project), today);
      return reader
        .listRowsBy('item', 'projectId', project.id)
        .filter(item => item.status === 'to_order')
        .flatMap(item => {
          const date = getOrderTiming(item)?.orderByDate;
          return date && date <= lastDate ? { name: item.name, date } : [];
        });
    })
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}

function listNamesDueBy(deadlines: readonly Deadline[], lastDate: CalendarDate): string[] {
  return deadlines.filter(({ date }) => date <= lastDate).map(({ name }) => name);
}

/**
 * The digests of `dayCount` days from `today`, if nothing changes. An empty day has none. What
 * `limits` make read-only is left out, because it could never be marked as ordered or paid.
 */
export function listDigests(
  reader: HomeReader,
  today: CalendarDate,
  dayCount: number,
  limits = NO_LIMITS,
): Digest[] {
  const getLastDate = (dayIndex: number): CalendarDate =>
    addDays(today, dayIndex + NOTICE_DAY_COUNT);
  const orders = listOrderDeadlines(reader, today, getLastDate(dayCount - 1), limits);
  const payments = (limits.canUseBudget ? listUpcomingPayments(reader) : []).flatMap(
    ({ entry, dueDate }) => (dueDate ? { name: entry.name, date: dueDate } : []),
  );
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const lastDate = getLastDate(dayIndex);
    return {
      date: addDays(today, dayIndex),
      orders: listNamesDueBy(orders, lastDate),
      payments: listNamesDueBy(payments, lastDate),
    };
  }).filter(digest => digest.orders.length + digest.payments.length > 0);
}
