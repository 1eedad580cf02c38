import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/shared/sync';
import { IconButton, ValueRow } from '@/shared/ui';

import type { FileTarget } from '../hooks/useAddFileActions';
import { AddFileRow } from './AddFileRow';
import { FileRow } from './FileRow';

interface ReceiptRowProps extends Omit<FileTarget, 'kind'> {
  fileId: string | null;
  onChange: (fileId: string | null) => void;
  isReadOnly?: boolean;
  /** A sheet would cover the preview screen, so the row does not open it. */
  isInSheet?: boolean;
}

/** The receipt of an expense or a Records entry. Removing it leaves the file in the Files tab. */
export function ReceiptRow({
  fileId,
  onChange,
  isReadOnly = false,
  isInSheet = false,
  ...target
}: ReceiptRowProps): ReactNode {
  const { t } = useTranslation('files');
  const file = useRow('fileDoc', fileId);

  if (!file) {
    return isReadOnly ? (
      <ValueRow label={t('kind.receipt')} value={null} />
    ) : (
      <AddFileRow target={{ ...target, kind: 'receipt' }} onAdded={onChange} />
    );
  }
  return (
    <FileRow
      file={file}
      {...(isInSheet && { onPress: undefined })}
      trailingControl={
        !isReadOnly && (
          <IconButton icon={X} label={t('removeReceipt')} onPress={() => onChange(null)} />
        )
      }
    />
  );
}
