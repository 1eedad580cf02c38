import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/shared/sync';
import { ActionSheet, type Disclosure } from '@/shared/ui';

import { useAddFileActions, type FileTarget } from '../hooks/useAddFileActions';
import { FileDetailsSheet } from './FileDetailsSheet';

interface AddFileSheetsProps {
  target: FileTarget;
  sourceSheet: Disclosure;
  onAdded?: (fileId: string) => void;
}

/**
 * Asks where a file comes from and then, if its kind is `other`, what it is. Keep it mounted while
 * `sourceSheet` is closed, because the second sheet opens after the picker.
 */
export function AddFileSheets({ target, sourceSheet, onAdded }: AddFileSheetsProps): ReactNode {
  const { t } = useTranslation('files');
  const [unnamedFileId, setUnnamedFileId] = useState<string | null>(null);
  const unnamedFile = useRow('fileDoc', unnamedFileId);
  const actions = useAddFileActions(target, fileId => {
    if (target.kind === 'other') setUnnamedFileId(fileId);
    onAdded?.(fileId);
  });

  if (unnamedFile) {
    return <FileDetailsSheet file={unnamedFile} onClose={() => setUnnamedFileId(null)} />;
  }
  return (
    sourceSheet.isOpen && (
      <ActionSheet title={t(`add.${target.kind}`)} actions={actions} onClose={sourceSheet.close} />
    )
  );
}
