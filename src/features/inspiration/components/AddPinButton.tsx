import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, FloatingButton, useDisclosure } from '@/shared/ui';

import { usePinCreation } from '../hooks/usePinCreation';
import { ProductLinkSheet } from './ProductLinkSheet';

interface AddPinButtonProps {
  boardId: string;
  roomId: string | undefined;
  isInitiallyOpen: boolean;
}

export function AddPinButton({ boardId, roomId, isInitiallyOpen }: AddPinButtonProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const [isChoosingSource, setIsChoosingSource] = useState(isInitiallyOpen);
  const linkSheet = useDisclosure();
  const { photoActions, addProductPage } = usePinCreation(boardId, roomId);

  return (
    <>
      <FloatingButton label={t('add.title')} onPress={() => setIsChoosingSource(true)} />
      {isChoosingSource && (
        <ActionSheet
          title={t('add.title')}
          actions={[
            ...photoActions,
            { label: t('link.title'), icon: Link, tone: 'info', onPress: linkSheet.open },
          ]}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {linkSheet.isOpen && <ProductLinkSheet onSave={addProductPage} onClose={linkSheet.close} />}
    </>
  );
}
