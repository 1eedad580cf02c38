import type { Item, RecordEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

export type OwnedProduct = RecordEntry | Item;

/** A reader returns the same array until its rows change, so an edit rescans only its own list. */
function memoizeByList<Row, Value>(
  compute: (rows: readonly Row[]) => Value,
): (rows: readonly Row[]) => Value {
  const cache = new WeakMap<readonly Row[], Value>();
  return rows => {
    const value = cache.get(rows) ?? compute(rows);
    cache.set(rows, value);
    return value;
  };
}

/**
 * Returns a function that lists the purchases and paints in Records, then the delivered or
 * installed items that Records does not cover, if they satisfy `isSelected`. Records covers a
 * whole completed project, so a deleted entry stays deleted.
 */
function createProductLister(
  isSelected: (product: OwnedProduct) => boolean,
): (reader: HomeReader) => OwnedProduct[] {
  const readRecords = memoizeByList((rows: readonly RecordEntry[]) => {
    const entries = rows.filter(entry => entry.kind !== 'professional');
    return {
      selectedEntries: entries.filter(isSelected),
      sourceIds: new Set(entries.map(entry => entry.sourceId)),
      projectIds: new Set(entries.map(entry => entry.projectId)),
    };
  });
  const selectArrivedItems = memoizeByList((items: readonly Item[]) =>
    items.filter(
      item => (item.status === 'delivered' || item.status === 'installed') && isSelected(item),
    ),
  );

  return reader => {
    const { selectedEntries, sourceIds, projectIds } = readRecords(reader.listRows('recordEntry'));
    const items = reader
      .listRows('project')
      .filter(project => !(project.completedAt && projectIds.has(project.id)))
      .flatMap(project => selectArrivedItems(reader.listRowsBy('item', 'projectId', project.id)))
      .filter(item => !sourceIds.has(item.id));
    return [...selectedEntries, ...items];
  };
}

export const listOwnedProducts = createProductLister(() => true);

/** Runs after every edit, for the dashboard and the notifications. */
export const listProductsWithWarranty = createProductLister(
  product => product.warrantyUntil !== null,
);
