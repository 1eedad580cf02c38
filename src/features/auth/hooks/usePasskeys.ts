import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, useRequestFailureText, type Schemas } from '@/shared/api';
import { useServices } from '@/shared/ports';
import { useApi } from '@/shared/sync';
import { showToast } from '@/shared/ui';

export type Passkey = Schemas['PasskeyListing'];

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeyList(isEnabled = true): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: () => api.get('/auth/passkeys'),
    enabled: isEnabled,
  });
}

export function usePasskeyRegistration(): { isAdding: boolean; addPasskey: () => void } {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const getFailureText = useRequestFailureText();

  const registration = useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post('/auth/passkey/register/options');
      const result = await passkeys.create(options);
      if (result.status === 'completed') {
        const body = { challengeId, credential: result.credential };
        await api.post('/auth/passkey/register/verify', { body });
        await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
        showToast({ message: t('passkeys.added') });
      } else if (result.status === 'alreadyRegistered') {
        showToast({ message: t('passkeys.alreadyAdded') });
      }
    },
    onError: error => {
      const isRequestFailure = error instanceof ApiError && !error.isRefusal;
      const message = isRequestFailure ? getFailureText(error) : t('passkeys.addFailed');
      showToast({ message, isError: true });
    },
  });

  return { isAdding: registration.isPending, addPasskey: () => registration.mutate() };
}

/** Returns a function that removes a passkey after a confirmation. */
export function usePasskeyRemoval(): (passkeyId: string) => Promise<void> {
  const { t } = useTranslation(['auth', 'common']);
  const { dialogs } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const getFailureText = useRequestFailureText();

  const removal = useMutation({
    mutationFn: (passkeyId: string) =>
      api.delete('/auth/passkeys/{passkeyId}', { path: { passkeyId } }),
    onSuccess: () => showToast({ message: t('passkeys.removed') }),
    onError: error => showToast({ message: getFailureText(error), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });

  return async passkeyId => {
    const isConfirmed = await dialogs.confirm({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('passkeys.removeConfirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(passkeyId);
  };
}
