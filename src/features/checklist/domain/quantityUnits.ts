import type { Home, Item } from '@/shared/domain/entities';

export const DEFAULT_UNIT = 'each';

const COUNTABLE_UNITS = [
  ['bag', 'bags'],
  ['box', 'boxes'],
  ['each', 'each'],
  ['kit', 'kits'],
  ['pack', 'packs'],
  ['roll', 'rolls'],
  ['set', 'sets'],
  ['sheet', 'sheets'],
  ['tube', 'tubes'],
] as const;

type CountableUnit = (typeof COUNTABLE_UNITS)[number][0];

const SINGULAR_BY_UNIT = new Map<string, CountableUnit>(
  COUNTABLE_UNITS.flatMap(([singular, plural]) => [
    [singular, singular],
    [plural, singular],
  ]),
);

const IMPLIED_UNITS = new Set<CountableUnit | undefined>(['each', 'kit', 'set']);

export const SUGGESTED_UNITS: Record<Home['units'], readonly string[]> = {
  imperial: [DEFAULT_UNIT, 'set', 'box', 'sq ft', 'ft', 'gal'],
  metric: [DEFAULT_UNIT, 'set', 'box', 'm²', 'm', 'L'],
};

/** Returns the singular form of a unit that has plural strings, and undefined for any other. */
export function findCountableUnit(unit: string): CountableUnit | undefined {
  return SINGULAR_BY_UNIT.get(unit.toLowerCase());
}

/** One piece or one set is what an item's name already implies, so summaries leave it out. */
export function isImpliedQuantity({ quantity, unit }: Pick<Item, 'quantity' | 'unit'>): boolean {
  return quantity === 1 && IMPLIED_UNITS.has(findCountableUnit(unit));
}
