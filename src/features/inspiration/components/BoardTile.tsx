import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import type { InspirationPin } from '@/shared/domain/entities';
import { Text } from '@/shared/ui';

import { selectCoverPins, type BoardWithPins } from '../domain/pins';
import { PinThumbnail } from './PinThumbnail';

const COVER_PIN_COUNT = 3;

function CoverCell({ pin }: { pin: InspirationPin | undefined }): ReactNode {
  return <View className="flex-1 bg-muted">{pin && <PinThumbnail pin={pin} />}</View>;
}

export function BoardTile({ board, pins }: BoardWithPins): ReactNode {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const [firstPin, secondPin, thirdPin] = selectCoverPins(pins, COVER_PIN_COUNT);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Board', { boardId: board.id })}
      className="gap-2 active:opacity-70"
    >
      <View className="aspect-[4/5] gap-0.5 overflow-hidden rounded-card">
        <View className="h-3/5">
          <CoverCell pin={firstPin} />
        </View>
        <View className="flex-1 flex-row gap-0.5">
          <CoverCell pin={secondPin} />
          <CoverCell pin={thirdPin} />
        </View>
      </View>
      <View className="px-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {board.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondary">{t('pinCount', { count: pins.length })}</Text>
          <RowSyncMarker rowId={board.id} />
        </View>
      </View>
    </Pressable>
  );
}
