import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { CardSlice, IconButton } from '@/shared/ui';

import type { ItemEntry } from '../../domain/checklistEntries';
import { ItemRow } from '../ItemRow';

interface ChecklistItemRowProps extends Omit<ItemEntry, 'type' | 'key'> {
  onOpenMenu?: (item: Item) => void;
  onMarkOrdered?: (item: Item) => void;
}

/** Memoized: an edit replaces one `item` object, so every other row skips rendering. */
export const ChecklistItemRow = memo(function ChecklistItemRowContent({
  item,
  timing,
  isFirst,
  isLast,
  onOpenMenu,
  onMarkOrdered,
}: ChecklistItemRowProps): ReactNode {
  const { t } = useTranslation('checklist');
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ItemRow
        item={item}
        timing={timing}
        onLongPress={onOpenMenu && (() => onOpenMenu(item))}
        trailingControl={
          onMarkOrdered && (
            <IconButton
              icon={ShoppingCart}
              color="primary"
              label={t('row.markOrdered', { name: item.name })}
              onPress={() => onMarkOrdered(item)}
            />
          )
        }
      />
    </CardSlice>
  );
});
