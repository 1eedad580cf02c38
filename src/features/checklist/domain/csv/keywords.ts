import type { Item } from '@/shared/domain/entities';

/** Makes `Lead Time (days)`, `lead_time_days` and `leadTimeDays` equal. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/g, '');
}

function indexBySynonym<Value extends string>(
  synonyms: Record<Value, string[]>,
): Map<string, Value> {
  const values = Object.keys(synonyms) as Value[];
  return new Map(
    values.flatMap(value =>
      [value, ...synonyms[value]].map(text => [toKeyword(text), value] as const),
    ),
  );
}

const CATEGORIES = indexBySynonym<Item['category']>({
  cabinetry: ['cabinet', 'cabinets'],
  countertop: ['countertops', 'counter', 'counters', 'worktop', 'worktops'],
  tile: ['tiles', 'tiling'],
  flooring: ['floor', 'floors'],
  paint: ['paints', 'painting'],
  plumbing: [],
  electrical: ['electric', 'electrics'],
  appliance: ['appliances'],
  fixture: ['fixtures', 'lighting'],
  lumber: ['timber', 'wood'],
  other: [],
});

const STATUSES = indexBySynonym<Item['status']>({
  to_order: ['to buy', 'not ordered', 'need to order', 'needed'],
  ordered: ['on order', 'purchased', 'bought', 'backordered'],
  shipped: ['in transit', 'dispatched'],
  delivered: ['received', 'arrived'],
  installed: ['fitted'],
});

const UNITS = indexBySynonym({
  each: ['ea', 'pc', 'pcs', 'piece', 'pieces', 'unit', 'units'],
  box: ['boxes'],
  bag: ['bags'],
  roll: ['rolls'],
  sheet: ['sheets'],
  pack: ['packs'],
  set: ['sets'],
  tube: ['tubes'],
  sqft: ['sf', 'ft²', 'square feet'],
  ft: ['feet', 'lf', 'lin ft', 'linear ft'],
  sqm: ['m²'],
  m: ['meters', 'metres'],
  gal: ['gallon', 'gallons'],
  l: ['liter', 'liters', 'litre', 'litres'],
  lb: ['lbs'],
  kg: [],
});

export function findCategory(text: string): Item['category'] | undefined {
  return CATEGORIES.get(toKeyword(text));
}

export function findStatus(text: string): Item['status'] | undefined {
  return STATUSES.get(toKeyword(text));
}

/** Returns the same value for every spelling of a unit. */
export function findUnit(text: string): string | undefined {
  return UNITS.get(toKeyword(text));
}
