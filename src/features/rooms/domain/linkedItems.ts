import { roundTo } from '@/shared/domain/decimal';
import type { Item } from '@/shared/domain/entities';

import { calculateItemQuantity, type CalculatorInputs, type ItemQuantity } from './itemQuantity';
import type { RoomDimensions } from './roomAreas';

export type CalculatedItem = CalculatorInputs &
  ItemQuantity &
  Pick<Item, 'status' | 'isQuantityManual'>;

/** Why an item's quantity does or does not follow its room. */
export type QuantitySource = 'calculated' | 'manual' | 'ordered';

/** A replacement covers part of another item's order, so the room does not decide its quantity. */
export function hasCalculator(item: Pick<Item, 'calcKind' | 'replacesItemId'>): boolean {
  return item.calcKind !== 'none' && !item.replacesItemId;
}

export function getQuantitySource(item: CalculatedItem): QuantitySource {
  if (item.status !== 'to_order') {
    return 'ordered';
  }
  return item.isQuantityManual ? 'manual' : 'calculated';
}

function normalizeUnit(unit: string): string {
  return unit
    .toLowerCase()
    .replace(/^boxes$/, 'box')
    .replace(/^gallons?$/, 'gal');
}

/**
 * Returns how much more the room needs than the item has, or null when it has enough or its unit is
 * not a calculator's. The comparison is in the item's own unit, which may predate a change of the
 * home's units or of the box coverage.
 */
export function computeShortfall(room: RoomDimensions, item: CalculatedItem): ItemQuantity | null {
  const unboxedItem = { ...item, boxCoverageSqFt: null };
  const required = [
    calculateItemQuantity(room, item, 'imperial'),
    calculateItemQuantity(room, unboxedItem, 'imperial'),
    calculateItemQuantity(room, unboxedItem, 'metric'),
  ].find(candidate => candidate && normalizeUnit(candidate.unit) === normalizeUnit(item.unit));
  if (!required || item.status === 'installed') {
    return null;
  }
  const quantity = roundTo(required.quantity - item.quantity, 2);
  return quantity > 0 ? { quantity, unit: required.unit } : null;
}
