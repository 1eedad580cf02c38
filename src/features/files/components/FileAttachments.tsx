import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileKind } from '@/shared/domain/entities';
import { useRowsBy } from '@/shared/sync';
import { CardList, Section } from '@/shared/ui';

import { sortNewestFirst } from '../domain/fileList';
import { useFilePermissions } from '../hooks/useFilePermissions';
import { AddFileRow } from './AddFileRow';
import { FileRow } from './FileRow';

interface FileAttachmentsProps {
  projectId: string;
  itemId: string;
  /** Lists and adds only files of this kind. */
  kind?: FileKind;
  title?: string;
}

/** A section with an item's files, and a row that adds one. */
export function FileAttachments({
  projectId,
  itemId,
  kind,
  title,
}: FileAttachmentsProps): ReactNode {
  const { t } = useTranslation('files');
  const { canOrganize } = useFilePermissions(projectId);
  const files = useRowsBy('fileDoc', 'itemId', itemId).filter(file => !kind || file.kind === kind);
  if (files.length === 0 && !canOrganize) return null;

  return (
    <Section title={title ?? (kind ? t(`kindPlural.${kind}`) : t('title'))}>
      <CardList>
        {sortNewestFirst(files).map(file => (
          <FileRow key={file.id} file={file} />
        ))}
        {canOrganize && <AddFileRow target={{ projectId, itemId, kind: kind ?? 'other' }} />}
      </CardList>
    </Section>
  );
}
