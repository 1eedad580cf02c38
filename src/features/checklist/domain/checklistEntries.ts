import type { DatedPhase, OrderTiming, OrderTimingLookup, Schedule } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';

export type StatusFilter = Item['status'] | 'all';

export interface PhaseEntry {
  readonly type: 'phase';
  readonly key: string;
  /** Null for the group of items that have no phase. */
  readonly phase: DatedPhase | null;
}

export interface ItemEntry {
  readonly type: 'item';
  readonly key: string;
  readonly item: Item;
  readonly timing: OrderTiming | null;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export type ChecklistEntry = PhaseEntry | ItemEntry;

type TimedItem = Pick<ItemEntry, 'item' | 'timing'>;

interface PhaseGroup {
  readonly phase: DatedPhase | null;
  readonly timedItems: TimedItem[];
}

const UNASSIGNED_KEY = 'unassigned';

export function countItemsByStatus(items: readonly Item[]): Record<StatusFilter, number> {
  const counts = { to_order: 0, ordered: 0, shipped: 0, delivered: 0, installed: 0 };
  for (const item of items) {
    counts[item.status] += 1;
  }
  return { all: items.length, ...counts };
}

function compareTimedItems(first: TimedItem, second: TimedItem): number {
  const dayDifference =
    (first.timing?.daysUntilOrderBy ?? 0) - (second.timing?.daysUntilOrderBy ?? 0);
  if (dayDifference !== 0) {
    return dayDifference;
  }
  if (first.item.name !== second.item.name) {
    return first.item.name < second.item.name ? -1 : 1;
  }
  return first.item.id < second.item.id ? -1 : 1;
}

function isGroupFinished({ phase, timedItems }: PhaseGroup): boolean {
  return phase?.status === 'done' && timedItems.every(({ item }) => item.status !== 'to_order');
}

function toEntries({ phase, timedItems }: PhaseGroup): ChecklistEntry[] {
  const itemEntries = timedItems
    .sort(compareTimedItems)
    .map(({ item, timing }, index): ItemEntry => ({
      type: 'item',
      key: item.id,
      item,
      timing,
      isFirst: index === 0,
      isLast: index === timedItems.length - 1,
    }));
  return [{ type: 'phase', key: phase?.id ?? UNASSIGNED_KEY, phase }, ...itemEntries];
}

/**
 * Flattens `items` into a header entry per non-empty phase, each followed by its items in order-by
 * sequence. Unassigned items follow the phases, and finished phases come last.
 */
export function deriveChecklistEntries(
  items: readonly Item[],
  schedule: Schedule,
  getOrderTiming: OrderTimingLookup,
  filter: StatusFilter,
): ChecklistEntry[] {
  const groupsByKey = new Map<string, PhaseGroup>(
    [...schedule.phases, null].map(phase => [
      phase?.id ?? UNASSIGNED_KEY,
      { phase, timedItems: [] },
    ]),
  );
  for (const item of items) {
    if (filter === 'all' || item.status === filter) {
      const timing = getOrderTiming(item);
      groupsByKey.get(timing?.phase.id ?? UNASSIGNED_KEY)?.timedItems.push({ item, timing });
    }
  }
  return [...groupsByKey.values()]
    .filter(group => group.timedItems.length > 0)
    .sort((first, second) => Number(isGroupFinished(first)) - Number(isGroupFinished(second)))
    .flatMap(toEntries);
}
