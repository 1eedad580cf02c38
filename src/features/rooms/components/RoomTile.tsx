import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg from 'react-native-svg';

import { RowSyncMarker } from '@/features/sync-status';
import { Badge, Text } from '@/shared/ui';

import { computeDiagramGeometry } from '../domain/diagramGeometry';
import type { RoomListEntry } from '../hooks/useRoomList';
import { RoomShape } from './RoomShape';

const CANVAS = { width: 130, height: 96 };
const FRAME = { x: 2, y: 2, width: 126, height: 92 };

export function RoomTile({
  entry,
  onPress,
}: {
  entry: RoomListEntry;
  onPress: () => void;
}): ReactNode {
  const { room, areaText, sizeText, badge } = entry;
  const isMeasured = areaText !== null;
  const geometry = computeDiagramGeometry(room, {
    frame: FRAME,
    pattern: isMeasured ? 'planks' : 'plain',
    isDiagonal: false,
  });
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="grow gap-3 rounded-card border border-border bg-card p-3.5 active:bg-muted"
    >
      <View aria-hidden>
        <Svg width="100%" height={CANVAS.height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
          <RoomShape geometry={geometry} isMeasured={isMeasured} />
        </Svg>
      </View>
      <View className="grow">
        <Text variant="bodyStrong" numberOfLines={2}>
          {room.name}
        </Text>
        <Text variant="secondary">{sizeText}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {areaText && <Badge label={areaText} />}
        {badge && <Badge {...badge} />}
        <RowSyncMarker rowId={room.id} />
      </View>
    </Pressable>
  );
}
