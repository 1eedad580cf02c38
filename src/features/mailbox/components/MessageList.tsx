import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlice, LoadingState, SectionHeader, usePullToRefresh } from '@/shared/ui';

import type { MailboxEntry } from '../domain/messageSections';
import { AttentionCard } from './AttentionCard';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  entries: readonly MailboxEntry[];
  header: ReactElement;
  isLoadingMore: boolean;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

function MessageListEntry({ entry }: { entry: MailboxEntry }): ReactNode {
  const { t } = useTranslation('mailbox');
  switch (entry.type) {
    case 'header':
      return (
        <View className="px-gutter pt-4">
          <SectionHeader title={t(`sections.${entry.key}`)} />
        </View>
      );
    case 'attention':
      // The key keeps a recycled card from showing another message's pending request.
      return (
        <View className="px-gutter pb-2">
          <AttentionCard key={entry.key} message={entry.message} />
        </View>
      );
    case 'message':
      return (
        <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
          <MessageRow message={entry.message} />
        </CardSlice>
      );
  }
}

export function MessageList({
  entries,
  header,
  isLoadingMore,
  onRefresh,
  onEndReached,
}: MessageListProps): ReactNode {
  return (
    <FlashList
      {...usePullToRefresh(onRefresh)}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item }) => <MessageListEntry entry={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ListHeaderComponent={<View className="gap-3 px-gutter pt-3">{header}</View>}
      ListFooterComponent={isLoadingMore ? <LoadingState /> : <View className="h-6" />}
    />
  );
}
