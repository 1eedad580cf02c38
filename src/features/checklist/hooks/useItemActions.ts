import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { useCommit } from '@/shared/sync';

import { buildItemStatusChange } from '../application/buildItemChanges';

/** Each action offers Undo, and resolves to whether the edit was stored. */
export interface ItemActions {
  setItemStatus: (item: Item, status: Item['status']) => Promise<boolean>;
  deleteItem: (item: Item) => Promise<boolean>;
}

export function useItemActions(): ItemActions {
  const { t } = useTranslation('checklist');
  const today = useToday();
  const commit = useCommit();
  return useMemo(
    () => ({
      setItemStatus: (item, status) =>
        commit([buildItemStatusChange(item, status, today)], {
          undoMessage: t(`statusChanged.${status}`, { name: item.name }),
        }),
      deleteItem: item =>
        commit([deleteRow('item', item.id)], { undoMessage: t('deleted', { name: item.name }) }),
    }),
    [commit, t, today],
  );
}
