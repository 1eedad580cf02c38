import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View, type LayoutRectangle } from 'react-native';

import type { InspirationPin } from '@/shared/domain/entities';

import { PinPage } from './PinPage';

/** The visible page and one on each side, which limits how many originals are downloaded. */
const MOUNTED_PAGE_COUNT = 3;

interface PinPagerProps {
  pins: readonly InspirationPin[];
  index: number;
  onIndexChange: (index: number) => void;
}

function PageList({
  pins,
  index,
  onIndexChange,
  width,
  height,
}: PinPagerProps & Pick<LayoutRectangle, 'width' | 'height'>): ReactNode {
  const list = useRef<FlatList<InspirationPin>>(null);
  const visibleIndex = useRef(index);
  const [initialIndex] = useState(index);

  // Follows an index that a button or a change to `pins` set, but not one that a swipe reported.
  useEffect(() => {
    if (index === visibleIndex.current) return;
    visibleIndex.current = index;
    list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  const handleScroll = (offset: number): void => {
    const nearestIndex = Math.round(offset / width);
    if (nearestIndex === visibleIndex.current) return;
    visibleIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  };

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={pins}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={MOUNTED_PAGE_COUNT}
      getItemLayout={(_, pageIndex) => ({
        index: pageIndex,
        length: width,
        offset: width * pageIndex,
      })}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      renderItem={({ item }) => (
        <View className="overflow-hidden" style={{ width, height }}>
          <PinPage pin={item} />
        </View>
      )}
    />
  );
}

/** Fills its parent with one pin at a time. */
export function PinPager(props: PinPagerProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      {layout && (
        <PageList key={layout.width} {...props} width={layout.width} height={layout.height} />
      )}
    </View>
  );
}
