import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useDisclosure } from '@/shared/ui';

import type { FileTarget } from '../hooks/useAddFileActions';
import { AddFileSheets } from './AddFileSheets';

interface AddFileRowProps {
  target: FileTarget;
  onAdded?: (fileId: string) => void;
}

export function AddFileRow({ target, onAdded }: AddFileRowProps): ReactNode {
  const { t } = useTranslation('files');
  const sourceSheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={target.kind === 'damage' ? Camera : Paperclip}
        tone="info"
        title={t(`add.${target.kind}`)}
        titleColor="primary"
        onPress={sourceSheet.open}
      />
      <AddFileSheets target={target} sourceSheet={sourceSheet} onAdded={onAdded} />
    </>
  );
}
