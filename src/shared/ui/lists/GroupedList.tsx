import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../layout/useBottomInset';
import { CardSlice } from './CardList';
import { SectionHeader } from './Section';

interface GroupedListProps<Entry> {
  entries: readonly Entry[];
  getKey: (entry: Entry) => string;
  /** Consecutive entries with the same title share one header and one card. */
  getGroupTitle: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactNode;
  /** Shown after the entries, inside the gutter. */
  footer?: ReactNode;
}

/** A virtualized list that looks like a series of `Section`s, each with a `CardList`. */
export function GroupedList<Entry>({
  entries,
  getKey,
  getGroupTitle,
  renderEntry,
  footer,
}: GroupedListProps<Entry>): ReactNode {
  const paddingBottom = useBottomInset() + 24;

  const renderItem = ({ item, index }: { item: Entry; index: number }): ReactElement => {
    const title = getGroupTitle(item);
    const isInGroup = (entry: Entry | undefined): boolean =>
      entry !== undefined && getGroupTitle(entry) === title;
    const isFirst = !isInGroup(entries[index - 1]);
    return (
      <>
        {isFirst && (
          <View className="px-gutter pt-4">
            <SectionHeader title={title} />
          </View>
        )}
        <CardSlice isFirst={isFirst} isLast={!isInGroup(entries[index + 1])}>
          {renderEntry(item)}
        </CardSlice>
      </>
    );
  };

  return (
    <FlashList
      data={entries}
      // FlashList would otherwise scroll to follow a top row that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      renderItem={renderItem}
      ListFooterComponent={footer ? <View className="gap-3 px-gutter pt-3">{footer}</View> : null}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
