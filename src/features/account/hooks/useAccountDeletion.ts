import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRequestFailureText } from '@/shared/api';
import { useApi, useSessionActions, useSessionUser } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { useDestructiveConfirmation } from './useDestructiveConfirmation';

export function useAccountDeletion(): { isDeleting: boolean; deleteAccount: () => Promise<void> } {
  const { t } = useTranslation('account');
  const api = useApi();
  const { email } = useSessionUser();
  const { signOut } = useSessionActions();
  const confirmAction = useDestructiveConfirmation();
  const getFailureText = useRequestFailureText();

  const deletion = useMutation({
    mutationFn: async () => {
      await api.delete('/me');
      await signOut({ shouldEraseDeviceData: true });
      showToast({ message: t('deleteAccount.done') });
    },
    onError: error => showToast({ message: getFailureText(error), isError: true }),
  });

  return {
    isDeleting: deletion.isPending,
    deleteAccount: async () => {
      const isConfirmed = await confirmAction({
        title: t('deleteAccount.dialogTitle', { email }),
        confirmLabel: t('deleteAccount.dialogConfirm'),
      });
      if (isConfirmed) deletion.mutate();
    },
  };
}
