import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getItemIcon } from '@/features/checklist';
import type { InspirationPin } from '@/shared/domain/entities';
import { useHomeReader } from '@/shared/sync';
import { Chip } from '@/shared/ui';

interface PinTagsProps {
  pin: InspirationPin;
  /** Offered when the pin has no tag. */
  onAddTag?: () => void;
}

/** One scrolling line of chips, each of which opens its room or item. */
export function PinTags({ pin, onAddTag }: PinTagsProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const reader = useHomeReader();
  const rooms = pin.roomIds.flatMap(id => reader.getRow('room', id) ?? []);
  const items = pin.itemIds.flatMap(id => reader.getRow('item', id) ?? []);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      {rooms.map(room => (
        <Chip
          key={room.id}
          icon={Ruler}
          label={room.name}
          onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
        />
      ))}
      {items.map(item => (
        <Chip
          key={item.id}
          icon={getItemIcon(item)}
          label={item.name}
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        />
      ))}
      {rooms.length + items.length === 0 && onAddTag && (
        <Chip icon={Tag} label={t('pin.addTag')} onPress={onAddTag} />
      )}
    </ScrollView>
  );
}
