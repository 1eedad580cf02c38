import type { Item } from '@/shared/domain/entities';

/** Returns the items whose name or vendor contains every word of `query`, in their given order. */
export function searchItems<Searchable extends Pick<Item, 'name' | 'vendor'>>(
  items: readonly Searchable[],
  query: string,
): Searchable[] {
  const words = query.toLowerCase().split(/\s+/);
  return items.filter(item => {
    const text = `${item.name} ${item.vendor ?? ''}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}
