import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaintSwatch } from '@/features/checklist';
import { RowSyncMarker } from '@/features/sync-status';
import type { RecordEntry } from '@/shared/domain/entities';
import { useRowSyncState } from '@/shared/sync';
import { ListRow, type ListRowProps } from '@/shared/ui';

import { getEntryTitle } from '../../domain/entries';
import { useEntryDescription } from '../../hooks/useEntryDescription';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { getEntryAppearance } from '../entryAppearance';

/** A `CardList` row that opens `entry`. Any `ListRow` prop overrides its default. */
export function EntryRow({
  entry,
  trailing,
  ...rowProps
}: Partial<ListRowProps> & { entry: RecordEntry }): ReactNode {
  const description = useEntryDescription(entry);
  const syncState = useRowSyncState(entry.id);
  // One banner above the list stands in for a marker on every device-only row.
  const hasMarker = syncState === 'pending' || syncState === 'failed';
  return (
    <ListRow
      {...getEntryAppearance(entry)}
      leading={entry.kind === 'paint' ? <PaintSwatch color={entry.paintSwatch} /> : undefined}
      title={getEntryTitle(entry)}
      subtitle={description}
      trailing={
        hasMarker ? (
          <View className="flex-row flex-wrap items-center gap-2">
            <RowSyncMarker rowId={entry.id} />
            {trailing}
          </View>
        ) : (
          trailing
        )
      }
      onPress={useOpenEntry(entry.id)}
      {...rowProps}
    />
  );
}
