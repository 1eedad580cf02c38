import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow, ReceiptRow, sortNewestFirst } from '@/features/files';
import { isProjectEditable, useActiveHome, useHomeReader } from '@/shared/sync';
import { CardList, Section } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

/** The entry's receipt, and the other files of the item that it was copied from. */
export function FilesSection({
  entry,
  isReadOnly,
  updateEntry,
  removeReceipt,
}: EntryEditor): ReactNode {
  const { t } = useTranslation('records');
  const reader = useHomeReader();
  const { projectId, sourceId, receiptFileId } = entry;
  const home = useActiveHome();
  const project = projectId ? reader.getRow('project', projectId) : undefined;
  // The server refuses a new file in a read-only project, so that one belongs to the home.
  const fileProjectId = project && isProjectEditable(home, project.id) ? project.id : null;
  const itemFiles = sourceId ? reader.listRowsBy('fileDoc', 'itemId', sourceId) : [];
  return (
    <Section title={t('detail.files')}>
      <CardList>
        <ReceiptRow
          projectId={fileProjectId}
          fileId={receiptFileId}
          isReadOnly={isReadOnly}
          onChange={fileId => (fileId ? updateEntry({ receiptFileId: fileId }) : removeReceipt())}
        />
        {sortNewestFirst(itemFiles.filter(file => file.id !== receiptFileId)).map(file => (
          <FileRow key={file.id} file={file} />
        ))}
      </CardList>
    </Section>
  );
}
