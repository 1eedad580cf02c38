import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import { CardList, ListRow, Section, useDisclosure } from '@/shared/ui';

import { useHomeDeletion } from '../hooks/useHomeDeletion';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutRow } from './SignOutRow';

interface AccountSectionProps {
  /** Shown before the account is deleted, to offer the transfer of a shared home. */
  transferOffer?: ReactNode;
}

/** Sign out, delete the active home, and delete the account. */
export function AccountSection({ transferOffer }: AccountSectionProps): ReactNode {
  const { t } = useTranslation('account');
  const home = useActiveHome();
  const deleteHome = useHomeDeletion();
  const deletionSheet = useDisclosure();
  return (
    <Section title={t('title')}>
      <CardList>
        <SignOutRow />
        {home?.capabilities.canDeleteHome && (
          <ListRow
            icon={Trash}
            tone="destructive"
            titleColor="destructive"
            title={t('deleteHome.action')}
            subtitle={home.name}
            onPress={() => deleteHome(home)}
          />
        )}
        <ListRow
          icon={UserX}
          tone="destructive"
          titleColor="destructive"
          title={t('deleteAccount.action')}
          onPress={deletionSheet.open}
        />
      </CardList>
      {deletionSheet.isOpen && (
        <DeleteAccountSheet onClose={deletionSheet.close}>{transferOffer}</DeleteAccountSheet>
      )}
    </Section>
  );
}
