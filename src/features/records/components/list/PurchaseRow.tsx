import type { ReactNode } from 'react';

import type { RecordEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Text } from '@/shared/ui';

import { usePurchaseDescription } from '../../hooks/useEntryDescription';
import { EntryRow } from './EntryRow';

export function PurchaseRow({ entry }: { entry: RecordEntry }): ReactNode {
  const format = useFormatters();
  const description = usePurchaseDescription(entry);
  return (
    <EntryRow
      entry={entry}
      title={entry.name}
      subtitle={description}
      trailing={
        entry.price !== null && <Text variant="bodyStrong">{format.money(entry.price)}</Text>
      }
    />
  );
}
