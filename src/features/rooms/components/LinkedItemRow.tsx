import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers from 'lucide-react-native/icons/layers';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Room } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Badge, type IconComponent, ListRow } from '@/shared/ui';

import { computeShortfall, getQuantitySource } from '../domain/linkedItems';
import { useCalculationText } from '../hooks/useCalculationText';

const KIND_ICONS: Record<Item['calcKind'], IconComponent> = {
  none: Ruler,
  floor_area: Ruler,
  tile: Grid3x3,
  flooring: Layers,
  paint: PaintRoller,
};

export function LinkedItemRow({ room, item }: { room: Room; item: Item }): ReactNode {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const project = useRow('project', item.projectId);
  const { describeQuantity } = useCalculationText();
  const shortfall = computeShortfall(room, item);
  const source = getQuantitySource(item);

  const renderBadge = (): ReactNode => {
    if (shortfall) {
      return (
        <Badge
          tone="warning"
          label={t('linked.short', { quantity: describeQuantity(shortfall) })}
        />
      );
    }
    return source === 'calculated' ? undefined : <Badge label={t(`linked.${source}`)} />;
  };

  return (
    <ListRow
      icon={KIND_ICONS[item.calcKind]}
      tone={shortfall ? 'warning' : 'neutral'}
      title={item.name}
      subtitle={`${describeQuantity(item)} · ${project?.name}`}
      trailing={renderBadge()}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  );
}
