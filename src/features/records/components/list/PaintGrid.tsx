import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { RecordEntry } from '@/shared/domain/entities';
import { Card, Text, useTextMinWidth } from '@/shared/ui';

import { joinFacts } from '../../domain/joinFacts';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { PaintSample } from '../PaintSample';

const TILE_MIN_WIDTH = 86;

function PaintTile({ entry }: { entry: RecordEntry }): ReactNode {
  const surface = entry.paintSurface ?? (entry.kind !== 'paint' && entry.name);
  const facts = joinFacts([surface, entry.paintSheen]) || entry.paintBrand;
  return (
    <Pressable role="button" onPress={useOpenEntry(entry.id)} className="grow active:opacity-70">
      <Card className="grow">
        <PaintSample color={entry.paintSwatch} className="h-16 border-b border-border" />
        <View className="gap-0.5 px-2.5 py-2.5">
          <Text variant="secondaryStrong" color="foreground" numberOfLines={2}>
            {entry.paintColor ?? entry.name}
          </Text>
          {facts ? (
            <Text variant="label" numberOfLines={2}>
              {facts}
            </Text>
          ) : null}
        </View>
      </Card>
    </Pressable>
  );
}

export function PaintGrid({ entries }: { entries: readonly RecordEntry[] }): ReactNode {
  const tileStyle = useTextMinWidth(TILE_MIN_WIDTH);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {entries.map(entry => (
        <View key={entry.id} className="w-[33.3%] p-1" style={tileStyle}>
          <PaintTile entry={entry} />
        </View>
      ))}
    </View>
  );
}
