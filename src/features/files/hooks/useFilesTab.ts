import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileDoc, FileKind } from '@/shared/domain/entities';
import { useRowsBy } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

import { groupFilesByKind } from '../domain/fileList';

interface FilesTabModel {
  files: FileDoc[];
  filters: Choice<FileKind | null>[];
  /** Null shows every kind. */
  selectedKind: FileKind | null;
  selectKind: (kind: FileKind | null) => void;
}

export function useFilesTab(projectId: string): FilesTabModel {
  const { t } = useTranslation('files');
  const allFiles = useRowsBy('fileDoc', 'projectId', projectId);
  const groups = useMemo(() => groupFilesByKind(allFiles), [allFiles]);
  const [chosenKind, selectKind] = useState<FileKind | null>(null);
  const selectedGroup = groups.find(group => group.kind === chosenKind);

  return {
    files: selectedGroup?.files ?? groups.flatMap(group => group.files),
    filters: [
      { value: null, label: t('filter', { label: t('all'), total: allFiles.length }) },
      ...groups.map(({ kind, files }) => ({
        value: kind,
        label: t('filter', { label: t(`kindPlural.${kind}`), total: files.length }),
      })),
    ],
    selectedKind: selectedGroup?.kind ?? null,
    selectKind,
  };
}
