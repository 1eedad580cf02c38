import { sumBy } from '@/shared/domain/decimal';
import type { RecordEntry } from '@/shared/domain/entities';
import type { Milliunits } from '@/shared/domain/money';

/** An entry is in each section that describes it, so an appliance is also a purchase. */
export interface EntrySections {
  paints: RecordEntry[];
  /** Entries with a warranty, and appliances. */
  products: RecordEntry[];
  professionals: RecordEntry[];
  /** By price, highest first. */
  purchases: RecordEntry[];
}

/** A paint entry goes by its color, and every other entry by its name. */
export function getEntryTitle(entry: RecordEntry): string {
  return (entry.kind === 'paint' && entry.paintColor) || entry.name;
}

export function sumEntryPrices(entries: readonly RecordEntry[]): Milliunits {
  return sumBy(entries, entry => entry.price ?? 0);
}

export function countEntryProjects(entries: readonly RecordEntry[]): number {
  return new Set(entries.flatMap(entry => entry.projectId ?? [])).size;
}

function isProduct(entry: RecordEntry): boolean {
  return entry.isAppliance || entry.warrantyUntil !== null || entry.modelNumber !== null;
}

function isPurchase(entry: RecordEntry): boolean {
  return entry.kind === 'purchase' || (entry.kind === 'paint' && entry.price !== null);
}

function compareByName(first: RecordEntry, second: RecordEntry): number {
  return first.name.localeCompare(second.name);
}

function compareByPrice(first: RecordEntry, second: RecordEntry): number {
  return (second.price ?? 0) - (first.price ?? 0) || compareByName(first, second);
}

export function splitIntoSections(entries: readonly RecordEntry[]): EntrySections {
  const entriesByPrice = [...entries].sort(compareByPrice);
  return {
    paints: entriesByPrice.filter(entry => entry.kind === 'paint' || entry.paintColor !== null),
    products: entries.filter(isProduct).sort(compareByName),
    professionals: entriesByPrice.filter(entry => entry.kind === 'professional'),
    purchases: entriesByPrice.filter(isPurchase),
  };
}
