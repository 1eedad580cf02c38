import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { toggleId } from '../domain/itemChoices';
import { useMailboxSummary, useMessageQuery, type MessageQuery } from './useMailboxQueries';
import { useMessageActions, type MessageActions } from './useMessageActions';

export interface MailMessageViewModel extends MessageQuery {
  actions: MessageActions;
  verifiedSender: string | undefined;
  /** The items that confirming a cancellation puts back on the list. */
  cancelledItemIds: string[];
  toggleCancelledItem: (itemId: string) => void;
  deleteMessage: () => Promise<void>;
}

export function useMailMessageScreen(messageId: string): MailMessageViewModel {
  const navigation = useNavigation();
  const query = useMessageQuery(messageId);
  const actions = useMessageActions(messageId);
  const { data: mailbox } = useMailboxSummary();
  const [keptItemIds, setKeptItemIds] = useState<readonly string[]>([]);
  const itemIds = query.message?.items.map(({ id }) => id) ?? [];

  return {
    ...query,
    actions,
    verifiedSender: mailbox?.verifiedSender,
    cancelledItemIds: itemIds.filter(id => !keptItemIds.includes(id)),
    toggleCancelledItem: itemId => setKeptItemIds(ids => toggleId(ids, itemId)),
    async deleteMessage() {
      if (await actions.deleteMessage()) navigation.goBack();
    },
  };
}
