import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RecordEntry } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Text } from '@/shared/ui';

import { getEntryTitle } from '../../domain/entries';
import { joinFacts } from '../../domain/joinFacts';
import { PaintSample } from '../PaintSample';

export function EntryHeading({ entry }: { entry: RecordEntry }): ReactNode {
  const room = useRow('room', entry.roomId);
  const title = getEntryTitle(entry);
  const facts = joinFacts([title !== entry.name && entry.name, entry.trade, room?.name]);
  return (
    <>
      {entry.kind === 'paint' && (
        <PaintSample color={entry.paintSwatch} className="h-32 rounded-card border border-border" />
      )}
      <View>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {facts ? <Text variant="secondary">{facts}</Text> : null}
      </View>
    </>
  );
}
