import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingEntries, type OutboxEntry } from '@/shared/sync';
import { CardList, ListRow, Section, Text } from '@/shared/ui';

import { useEditDescription } from '../hooks/useEditDescription';

const MAX_ROW_COUNT = 20;

function PendingEditRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { title, detail } = useEditDescription(entry);
  return <ListRow icon={CloudUpload} title={title} subtitle={detail} />;
}

/** The latest edits that wait to be sent. */
export function PendingEdits(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const entries = usePendingEntries();
  if (entries.length === 0) return null;
  const latestEntries = entries.slice(-MAX_ROW_COUNT).reverse();
  const hiddenCount = entries.length - latestEntries.length;
  return (
    <Section title={t('sections.pending')} caption={t('pendingCount', { count: entries.length })}>
      <CardList>
        {latestEntries.map(entry => (
          <PendingEditRow key={entry.id} entry={entry} />
        ))}
      </CardList>
      {hiddenCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t('morePending', { count: hiddenCount })}
        </Text>
      )}
    </Section>
  );
}
