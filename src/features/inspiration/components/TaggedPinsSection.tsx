import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/shared/ui';

import { usePins } from '../hooks/usePins';
import { PinTile } from './PinTile';

/** With each cell's own padding of 6, this makes the screen's gutter of 20. */
const LIST_PADDING = 14;

/** The pins tagged with a room or an item, in one scrolling line. Renders nothing without any. */
export function TaggedPinsSection(scope: { roomId: string } | { itemId: string }): ReactNode {
  const { t } = useTranslation('inspiration');
  const pins = usePins(scope);
  if (pins.length === 0) return null;

  return (
    <Section title={t('title')} caption={t('pinCount', { count: pins.length })}>
      <View className="-mx-gutter">
        <FlashList
          horizontal
          data={pins}
          showsHorizontalScrollIndicator={false}
          keyExtractor={pin => pin.id}
          contentContainerStyle={{ paddingHorizontal: LIST_PADDING }}
          renderItem={({ item }) => (
            <View className="w-36 px-1.5">
              <PinTile pin={item} scope={scope} aspectRatio={1} />
            </View>
          )}
        />
      </View>
    </Section>
  );
}
