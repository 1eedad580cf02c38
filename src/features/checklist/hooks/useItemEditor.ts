import { type OrderTiming, useOrderTimingLookup } from '@/features/schedule';
import { updateRow } from '@/shared/domain/changes';
import type { Item, UpdateFields } from '@/shared/domain/entities';
import { useCommit, useIsProjectEditable, useRow } from '@/shared/sync';

export interface ItemSectionProps {
  itemId: string;
}

export interface ItemEditor {
  item: Item;
  timing: OrderTiming | null;
  isReadOnly: boolean;
  /** Resolves to whether the edit was stored. */
  updateItem: (fields: UpdateFields<'item'>) => Promise<boolean>;
}

/** Returns null when the item does not exist or was deleted. */
export function useItemEditor(itemId: string): ItemEditor | null {
  const item = useRow('item', itemId);
  const projectId = item?.projectId ?? '';
  const isEditable = useIsProjectEditable(projectId);
  const getOrderTiming = useOrderTimingLookup(projectId);
  const commit = useCommit();
  if (!item) {
    return null;
  }
  return {
    item,
    timing: getOrderTiming(item),
    isReadOnly: !isEditable,
    updateItem: fields => commit([updateRow('item', itemId, fields)]),
  };
}
