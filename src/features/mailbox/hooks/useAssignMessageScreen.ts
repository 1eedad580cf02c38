import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { searchItems } from '@/features/checklist';

import { buildItemChoices, toggleId, type ItemChoice } from '../domain/itemChoices';
import { useAssignableItems } from './useAssignableItems';
import { useMessageQuery } from './useMailboxQueries';
import { useMessageActions } from './useMessageActions';

export interface AssignMessageViewModel {
  subject: string | undefined;
  choices: ItemChoice[];
  query: string;
  selectedIds: readonly string[];
  isBusy: boolean;
  setQuery: (query: string) => void;
  toggleItem: (itemId: string) => void;
  assignSelection: () => Promise<void>;
}

export function useAssignMessageScreen(messageId: string): AssignMessageViewModel {
  const navigation = useNavigation();
  const { message } = useMessageQuery(messageId);
  const { isBusy, assignItems } = useMessageActions(messageId);
  const items = useAssignableItems();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);

  return {
    subject: message?.subject,
    choices: searchItems(buildItemChoices(message?.suggestions ?? [], items), query),
    query,
    selectedIds,
    isBusy,
    setQuery,
    toggleItem: itemId => setSelectedIds(ids => toggleId(ids, itemId)),
    async assignSelection() {
      if (await assignItems(selectedIds)) navigation.goBack();
    },
  };
}
