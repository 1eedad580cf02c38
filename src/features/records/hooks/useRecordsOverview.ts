import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useHomeReader, useSyncEngine } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

import {
  countEntryProjects,
  splitIntoSections,
  sumEntryPrices,
  type EntrySections,
} from '../domain/entries';
import { joinFacts } from '../domain/joinFacts';
import { findRoomGroup, groupEntriesByRoom } from '../domain/roomGroups';

interface RecordsOverview {
  summary: string;
  canAdd: boolean;
  /** The rooms that have entries. The value null stands for the entries without a room. */
  roomChoices: Choice<string | null>[];
  roomId: string | null;
  selectRoom: (roomId: string | null) => void;
  sections: EntrySections;
  /** Selects the new entry's room, and opens the entry. */
  showNewEntry: (entryId: string, roomId: string | null) => void;
  refresh: () => Promise<void>;
}

export function useRecordsOverview(): RecordsOverview {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const format = useFormatters();
  const engine = useSyncEngine();
  const reader = useHomeReader();
  const [selectedRoomId, selectRoom] = useState<string | null>();
  const groups = useMemo(() => groupEntriesByRoom(reader), [reader]);
  const group = findRoomGroup(groups, selectedRoomId) ?? groups[0];

  const entries = reader.listRows('recordEntry');
  const projectCount = countEntryProjects(entries);
  const totalPrice = sumEntryPrices(entries);
  const summaryParts = [
    projectCount > 0 && t('list.projectCount', { count: projectCount }),
    totalPrice > 0 && t('list.totalPrice', { amount: format.money(totalPrice) }),
  ];

  return {
    summary: joinFacts(summaryParts),
    canAdd: useActiveHome()?.capabilities.canEdit ?? false,
    roomChoices: groups.map(({ room }) => ({
      value: room?.id ?? null,
      label: room?.name ?? t('noRoom'),
    })),
    roomId: group?.room?.id ?? null,
    selectRoom,
    sections: splitIntoSections(group?.entries ?? []),
    showNewEntry: (entryId, roomId) => {
      selectRoom(roomId);
      navigation.navigate('RecordEntry', { entryId });
    },
    refresh: () => engine.syncNow(),
  };
}
