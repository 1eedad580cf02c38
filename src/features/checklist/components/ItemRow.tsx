import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysLate, type OrderTiming } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';
import { useRowSyncState } from '@/shared/sync';
import { Badge, ListRow, type ListRowProps } from '@/shared/ui';

import { useItemSummary } from '../hooks/useItemSummary';
import { CATEGORY_ICONS } from './itemAppearance';
import { ItemBadge } from './ItemBadge';

interface ItemRowProps extends Partial<ListRowProps> {
  item: Item;
  timing?: OrderTiming | null;
}

/** A `ListRow` that opens Item Detail. Any `ListRow` prop replaces its default. */
export function ItemRow({ item, timing = null, subtitle, ...rowProps }: ItemRowProps): ReactNode {
  const { t } = useTranslation('checklist');
  const navigation = useNavigation();
  const summary = useItemSummary(item);
  const syncState = useRowSyncState(item.id);
  const isLate = countDaysLate(item, timing) > 0;
  const text = subtitle ?? summary;

  return (
    <ListRow
      title={item.name}
      titleColor={isLate ? 'destructive' : undefined}
      subtitle={syncState === 'pending' ? `${text} · ${t('row.pending')}` : text}
      icon={CATEGORY_ICONS[item.category]}
      tone={isLate ? 'destructive' : 'neutral'}
      trailing={
        syncState === 'failed' ? (
          <Badge tone="destructive" icon={CloudAlert} label={t('row.failed')} />
        ) : (
          <ItemBadge item={item} timing={timing} />
        )
      }
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
