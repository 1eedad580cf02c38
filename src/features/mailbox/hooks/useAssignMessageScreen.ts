import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { searchItems } from '@/features/checklist';
import { isProjectOpen } from '@/features/schedule';
import { useActiveHome, useHomeReader } from '@/shared/sync';

import { buildItemChoices, toggleId, type ItemChoice } from '../domain/itemChoices';
import type { SuggestedItem } from '../domain/mailMessage';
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

function useEditableItems(): SuggestedItem[] {
  const reader = useHomeReader();
  const capabilities = useActiveHome()?.capabilities;
  return useMemo(() => {
    if (!capabilities?.canEdit) return [];
    return reader
      .listRows('project')
      .filter(project => isProjectOpen(project))
      .filter(project => !capabilities.readOnlyProjectIds.includes(project.id))
      .flatMap(project =>
        reader
          .listRowsBy('item', 'projectId', project.id)
          .map(({ id, name, vendor }) => ({ id, name, vendor, projectName: project.name }))
          .sort((first, second) => first.name.localeCompare(second.name)),
      );
  }, [reader, capabilities]);
}

export function useAssignMessageScreen(messageId: string): AssignMessageViewModel {
  const navigation = useNavigation();
  const { message } = useMessageQuery(messageId);
  const { isBusy, assignItems } = useMessageActions(messageId);
  const items = useEditableItems();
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
