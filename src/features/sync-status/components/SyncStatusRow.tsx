import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/ui';

import { useSyncSummary } from '../hooks/useSyncSummary';

/** A `CardList` row that opens the sync status screen. */
export function SyncStatusRow(): ReactNode {
  const navigation = useNavigation();
  const { icon, tone, title, lastSyncedText } = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={lastSyncedText}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
