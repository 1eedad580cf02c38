import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow, ReceiptRow, sortNewestFirst } from '@/features/files';
import { useHomeReader } from '@/shared/sync';
import { CardList, Section } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

/** The entry's receipt, and the other files of the item that it was copied from. */
export function FilesSection({ entry, isReadOnly, updateEntry }: EntryEditor): ReactNode {
  const { t } = useTranslation('records');
  const reader = useHomeReader();
  const { projectId, sourceId, receiptFileId } = entry;
  const project = projectId ? reader.getRow('project', projectId) : undefined;
  const itemFiles = sourceId ? reader.listRowsBy('fileDoc', 'itemId', sourceId) : [];
  return (
    <Section title={t('detail.files')}>
      <CardList>
        <ReceiptRow
          projectId={project?.id ?? null}
          fileId={receiptFileId}
          isReadOnly={isReadOnly}
          onChange={fileId => updateEntry({ receiptFileId: fileId })}
        />
        {sortNewestFirst(itemFiles.filter(file => file.id !== receiptFileId)).map(file => (
          <FileRow key={file.id} file={file} />
        ))}
      </CardList>
    </Section>
  );
}
