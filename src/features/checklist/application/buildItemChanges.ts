import { calculateItemQuantity, UNMEASURED_ROOM } from '@/features/rooms';
import type { CalendarDate } from '@/shared/domain/calendarDate';
import { type Change, createRow, updateRow } from '@/shared/domain/changes';
import type { CreateFields, Home, Item, Room } from '@/shared/domain/entities';

import { DEFAULT_UNIT } from '../domain/quantityUnits';

export type NewItemFields = Pick<Item, 'projectId' | 'name'> & Partial<CreateFields<'item'>>;

export function buildItemCreation(itemId: string, fields: NewItemFields): Change<'item'> {
  return createRow('item', itemId, {
    category: 'other',
    quantity: 1,
    unit: DEFAULT_UNIT,
    isAppliance: fields.category === 'appliance',
    ...fields,
    name: fields.name.trim(),
  });
}

/**
 * Leaving `to_order` records `today` as the order date. Returning to it clears that date and the
 * delivery estimate, which would otherwise be forecast as the arrival of the next order.
 */
export function buildItemStatusChange(
  item: Item,
  status: Item['status'],
  today: CalendarDate,
): Change<'item'> {
  if (status === 'to_order') {
    return updateRow('item', item.id, { status, orderDate: null, deliveryEstimate: null });
  }
  // Rewriting the quantity makes it win over an earlier recalculation that this device has not seen.
  const isCalculated = item.status === 'to_order' && item.calcKind !== 'none';
  return updateRow('item', item.id, {
    status,
    ...(item.orderDate ? {} : { orderDate: today }),
    ...(isCalculated ? { quantity: item.quantity, unit: item.unit } : {}),
  });
}

/** Keeps `leadTimeDays`, so a user's override survives and a default follows the category. */
export function buildItemCategoryChange(
  item: Pick<Item, 'id'>,
  category: Item['category'],
): Change<'item'> {
  return updateRow(
    'item',
    item.id,
    category === 'appliance' ? { category, isAppliance: true } : { category },
  );
}

/** Recalculates the quantity for `room`, unless it was typed or the item is already ordered. */
export function buildItemRoomChange(
  item: Item,
  room: Room | undefined,
  units: Home['units'],
): Change<'item'> {
  const isCalculated = item.status === 'to_order' && !item.isQuantityManual;
  const quantity = isCalculated
    ? calculateItemQuantity(room ?? UNMEASURED_ROOM, item, units)
    : null;
  return updateRow('item', item.id, { roomId: room?.id ?? null, ...quantity });
}
