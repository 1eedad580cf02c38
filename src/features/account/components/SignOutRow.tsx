import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '@/shared/ui';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const flow = useSignOut();
  return (
    <>
      <ListRow icon={LogOut} title={t('signOut.action')} onPress={flow.requestSignOut} />
      {flow.warningSheet.isOpen && (
        <ActionSheet
          title={t('signOut.unsentTitle')}
          message={flow.warningText}
          onClose={flow.warningSheet.close}
          actions={[
            {
              label: t('signOut.keep'),
              description: t('signOut.keepDescription'),
              icon: LogOut,
              tone: 'info',
              onPress: flow.signOutAndKeep,
            },
            {
              label: t('signOut.erase'),
              description: t('signOut.eraseDescription'),
              icon: Eraser,
              tone: 'destructive',
              onPress: flow.signOutAndErase,
            },
          ]}
        />
      )}
    </>
  );
}
