import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, useBottomInset } from '@/shared/ui';

const COLUMN_COUNT = 2;
/** With each cell's own padding of 6, this makes the screen's gutter of 20. */
const LIST_PADDING = 14;

interface TileGridProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  renderTile: (entry: Entry) => ReactNode;
  /** Packs tiles of different heights into the shorter column. */
  isMasonry?: boolean;
  header?: ReactElement;
}

/** A virtualized grid. Only the tiles on or near the screen mount, and so load their images. */
export function TileGrid<Entry>({
  entries,
  getKey,
  renderTile,
  isMasonry = false,
  header,
}: TileGridProps<Entry>): ReactNode {
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  return (
    <FlashList
      data={entries}
      masonry={isMasonry}
      numColumns={COLUMN_COUNT}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="px-1.5 pb-4">{renderTile(item)}</View>}
      ListHeaderComponent={<View className="px-1.5 pt-3">{header}</View>}
      // The default would keep a new first tile scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
    />
  );
}
