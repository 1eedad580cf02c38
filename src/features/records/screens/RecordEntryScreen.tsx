import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '@/shared/sync';
import { MissingRowScreen } from '@/shared/ui';

import { EntryDetail } from '../components/detail/EntryDetail';

export function RecordEntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const entry = useRow('recordEntry', route.params.entryId);
  return entry ? <EntryDetail entry={entry} /> : <MissingRowScreen />;
}
