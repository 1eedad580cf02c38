import type { Item } from '@/shared/domain/entities';

/** In the sequence that an item passes through them. */
export const ITEM_STATUSES: readonly Item['status'][] = [
  'to_order',
  'ordered',
  'shipped',
  'delivered',
  'installed',
];

export const ITEM_CATEGORIES: readonly Item['category'][] = [
  'cabinetry',
  'countertop',
  'tile',
  'flooring',
  'paint',
  'plumbing',
  'electrical',
  'appliance',
  'fixture',
  'lumber',
  'other',
];

const APPLIANCE_CATEGORIES: readonly Item['category'][] = [
  'appliance',
  'electrical',
  'fixture',
  'plumbing',
  'other',
];

export function canBeAppliance(item: Pick<Item, 'category' | 'isAppliance'>): boolean {
  return item.isAppliance || APPLIANCE_CATEGORIES.includes(item.category);
}
