import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countDaysLate, type OrderTiming } from '@/features/schedule';
import { RowSyncMarker } from '@/features/sync-status';
import type { Item } from '@/shared/domain/entities';
import { ListRow, type ListRowProps } from '@/shared/ui';

import { useItemSummary } from '../hooks/useItemSummary';
import { getItemIcon } from './itemAppearance';
import { ItemBadge } from './ItemBadge';

interface ItemRowProps extends Partial<ListRowProps> {
  item: Item;
  timing?: OrderTiming | null;
}

/** A `ListRow` that opens Item Detail. Any `ListRow` prop replaces its default. */
export function ItemRow({ item, timing = null, subtitle, ...rowProps }: ItemRowProps): ReactNode {
  const navigation = useNavigation();
  const summary = useItemSummary(item);
  const isLate = countDaysLate(item, timing) > 0;
  return (
    <ListRow
      title={item.name}
      titleColor={isLate ? 'destructive' : undefined}
      subtitle={subtitle ?? summary}
      icon={getItemIcon(item)}
      tone={isLate ? 'destructive' : 'neutral'}
      trailing={
        <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
          <RowSyncMarker rowId={item.id} />
          <ItemBadge item={item} timing={timing} />
        </View>
      }
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
