import { useTranslation } from 'react-i18next';

import { useDeviceOnlyRowCount, useSessionActions, useSyncStatus } from '@/shared/sync';
import { useDisclosure, type Disclosure } from '@/shared/ui';

import { useDestructiveConfirmation } from './useDestructiveConfirmation';

export interface SignOutFlow {
  /** Opens in place of the usual confirmation when something exists only on this device. */
  warningSheet: Disclosure;
  warningText: string;
  requestSignOut: () => Promise<void>;
  signOutAndKeep: () => Promise<void>;
  signOutAndErase: () => Promise<void>;
}

export function useSignOut(): SignOutFlow {
  const { t } = useTranslation('account');
  const { signOut } = useSessionActions();
  const confirmAction = useDestructiveConfirmation();
  const { pendingCount, failureCount } = useSyncStatus();
  const deviceOnlyRowCount = useDeviceOnlyRowCount();
  const warningSheet = useDisclosure();

  const unsentCount = pendingCount + failureCount;
  const warnings = [
    unsentCount > 0 && t('signOut.unsentEdits', { count: unsentCount }),
    deviceOnlyRowCount > 0 && t('signOut.deviceOnlyRows', { count: deviceOnlyRowCount }),
  ].filter(Boolean);

  return {
    warningSheet,
    warningText: warnings.join(' '),
    requestSignOut: async () => {
      if (warnings.length > 0) {
        warningSheet.open();
        return;
      }
      const isConfirmed = await confirmAction({
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      });
      if (isConfirmed) await signOut();
    },
    signOutAndKeep: () => signOut(),
    signOutAndErase: async () => {
      const isConfirmed = await confirmAction({
        title: t('signOut.eraseTitle'),
        message: t('signOut.eraseMessage'),
        confirmLabel: t('signOut.eraseConfirm'),
      });
      if (isConfirmed) await signOut({ shouldEraseDeviceData: true });
    },
  };
}
