import type { Item, RecordEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

export type OwnedProduct = RecordEntry | Item;

export function isRecordEntry(product: OwnedProduct): product is RecordEntry {
  return 'kind' in product;
}

/**
 * Lists the purchases and paints in Records, then the delivered or installed items that Records
 * does not cover. Records covers a whole completed project, so a deleted entry stays deleted.
 */
export function listOwnedProducts(reader: HomeReader): OwnedProduct[] {
  const entries = reader.listRows('recordEntry').filter(entry => entry.kind !== 'professional');
  const sourceIds = new Set(entries.map(entry => entry.sourceId));
  const recordedProjectIds = new Set(entries.map(entry => entry.projectId));
  const items = reader
    .listRows('project')
    .filter(project => !(project.completedAt && recordedProjectIds.has(project.id)))
    .flatMap(project => reader.listRowsBy('item', 'projectId', project.id))
    .filter(item => item.status === 'delivered' || item.status === 'installed')
    .filter(item => !sourceIds.has(item.id));
  return [...entries, ...items];
}
