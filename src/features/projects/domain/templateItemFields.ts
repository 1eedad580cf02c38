import type { NewItemFields } from '@/features/checklist';
import {
  calculateItemQuantity,
  getDefaultCalculatorInputs,
  UNMEASURED_ROOM,
} from '@/features/rooms';
import type { TemplateItem } from '@/features/templates';
import { roundTo } from '@/shared/domain/decimal';
import type { Home, Item } from '@/shared/domain/entities';
import { METERS_PER_FOOT, SQUARE_METERS_PER_SQUARE_FOOT } from '@/shared/domain/units';

import type { ProjectRoom } from './roomSelection';

type ItemQuantity = Pick<Item, 'quantity' | 'unit'>;

const METRIC_EQUIVALENTS: Partial<Record<string, { unit: string; factor: number }>> = {
  'sq ft': { unit: 'm²', factor: SQUARE_METERS_PER_SQUARE_FOOT },
  ft: { unit: 'm', factor: METERS_PER_FOOT },
};

const UNMEASURED_UNITS = {
  imperial: { paint: 'gal', area: 'sq ft' },
  metric: { paint: 'L', area: 'm²' },
};

function convertQuantity({ quantity, unit }: ItemQuantity, units: Home['units']): ItemQuantity {
  const equivalent = units === 'metric' ? METRIC_EQUIVALENTS[unit] : undefined;
  return equivalent
    ? { quantity: roundTo(quantity * equivalent.factor, 1), unit: equivalent.unit }
    : { quantity, unit };
}

/** Such an item is created once for each of the project's rooms. */
export function isMeasuredPerRoom(templateItem: TemplateItem): boolean {
  return 'calculator' in templateItem && templateItem.calculator.calcSurface !== 'custom';
}

/** A calculated item gets quantity 0 while `room` lacks the measurements that it needs. */
export function toItemFields(
  templateItem: TemplateItem,
  room: ProjectRoom | undefined,
  units: Home['units'],
): Omit<NewItemFields, 'projectId'> {
  const commonFields = {
    templateItemId: templateItem.id,
    name: templateItem.name,
    category: templateItem.category,
    leadTimeDays: templateItem.leadTimeDays ?? null,
    isAppliance: templateItem.isAppliance ?? false,
    roomId: room?.id ?? null,
  };
  if (!('calculator' in templateItem)) {
    return { ...commonFields, ...convertQuantity(templateItem, units) };
  }
  const { calculator } = templateItem;
  const inputs = { ...getDefaultCalculatorInputs(calculator.calcKind), ...calculator };
  const quantity = calculateItemQuantity(room ?? UNMEASURED_ROOM, inputs, units) ?? {
    quantity: 0,
    unit: UNMEASURED_UNITS[units][calculator.calcKind === 'paint' ? 'paint' : 'area'],
  };
  return { ...commonFields, ...inputs, ...quantity };
}
