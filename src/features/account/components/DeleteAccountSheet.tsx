import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, ListRow, Sheet } from '@/shared/ui';

import { useAccountDeletion } from '../hooks/useAccountDeletion';

const CONSEQUENCES = [
  { key: 'access', icon: Lock },
  { key: 'data', icon: Trash },
  { key: 'subscription', icon: CreditCard },
] as const;

interface DeleteAccountSheetProps {
  onClose: () => void;
  /** Shown above the consequences. */
  children?: ReactNode;
}

export function DeleteAccountSheet({ onClose, children }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const { isDeleting, deleteAccount } = useAccountDeletion();
  return (
    <Sheet
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('deleteAccount.confirm')}
          isBusy={isDeleting}
          onPress={deleteAccount}
        />
      }
    >
      {children}
      <CardList>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deleteAccount.consequences.${key}.title`)}
            subtitle={t(`deleteAccount.consequences.${key}.message`)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
