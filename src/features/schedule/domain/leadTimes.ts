import type { Item } from '@/shared/domain/entities';

export const DEFAULT_LEAD_TIME_DAYS: Readonly<Record<Item['category'], number>> = {
  cabinetry: 56,
  countertop: 21,
  appliance: 14,
  tile: 10,
  flooring: 10,
  fixture: 7,
  plumbing: 5,
  electrical: 5,
  lumber: 2,
  paint: 0,
  other: 3,
};

export interface LeadTimeSource {
  readonly category: Item['category'];
  readonly leadTimeDays?: number | null;
}

/** Returns the item's own lead time, or else its category's default. */
export function getLeadTimeDays(item: LeadTimeSource): number {
  return item.leadTimeDays ?? DEFAULT_LEAD_TIME_DAYS[item.category];
}
