import { isProjectOpen } from '@/features/schedule';
import type { Item, RecordEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { canBeRecalled, listOpenRecallNumbers, type Product } from './recallState';

export function isRecordEntry(product: Product): product is RecordEntry {
  return 'sourceId' in product;
}

/** An entry and the item that it was copied from have the same key. */
export function getProductKey(product: Product): string {
  return (isRecordEntry(product) && product.sourceId) || product.id;
}

/** The path of the product's screen in an app link. */
export function getProductPath(product: Product): string {
  return `${isRecordEntry(product) ? 'records' : 'items'}/${product.id}`;
}

function isSameModel(first: Product, second: Product): boolean {
  return first.brand === second.brand && first.modelNumber === second.modelNumber;
}

/** Lists `product` and its source item or copied entry, if that still names the same model. */
export function listProductRows(reader: HomeReader, product: Product): Product[] {
  const key = getProductKey(product);
  const item = reader.getRow('item', key);
  const copies = [...(item ? [item] : []), ...reader.listRowsBy('recordEntry', 'sourceId', key)];
  return [product, ...copies.filter(copy => copy.id !== product.id && isSameModel(copy, product))];
}

/** An item counts separately from its entry only if it was changed after reopening its project. */
function isRepresentedByEntry(reader: HomeReader, item: Item): boolean {
  const [entry] = reader.listRowsBy('recordEntry', 'sourceId', item.id);
  if (!entry) return false;
  const project = reader.getRow('project', item.projectId);
  return isSameModel(item, entry) || !project || !isProjectOpen(project);
}

/** True for an item that its closed project only planned: never ordered, and without a model. */
function isAbandoned(reader: HomeReader, item: Item): boolean {
  const project = reader.getRow('project', item.projectId);
  const isProjectClosed = project !== undefined && !isProjectOpen(project);
  return isProjectClosed && item.status === 'to_order' && item.modelNumber === null;
}

function listMatchingProducts(
  reader: HomeReader,
  isMatch: (product: Product) => boolean,
): Product[] {
  const entries = reader.listRows('recordEntry').filter(isMatch);
  const items = reader
    .listRows('item')
    .filter(isMatch)
    .filter(item => !isRepresentedByEntry(reader, item) && !isAbandoned(reader, item));
  return [...entries, ...items].sort((first, second) => first.name.localeCompare(second.name));
}

/** Lists each appliance and identified product of the home once, by name. */
export function listProducts(reader: HomeReader): Product[] {
  return listMatchingProducts(reader, canBeRecalled);
}

export function listRecalledProducts(reader: HomeReader): Product[] {
  // This runs on every row after each edit, and the first test spares almost all of them the second.
  return listMatchingProducts(
    reader,
    product => product.recallNumbers.length > 0 && listOpenRecallNumbers(product).length > 0,
  );
}
