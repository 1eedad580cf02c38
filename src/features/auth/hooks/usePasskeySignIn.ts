import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, useRequestFailureText } from '@/shared/api';
import { useServices } from '@/shared/ports';
import { useApi, useSessionActions } from '@/shared/sync';

export interface PasskeySignIn {
  isSupported: boolean;
  isSigningIn: boolean;
  error: string | undefined;
  signInWithPasskey: () => void;
}

export function usePasskeySignIn(onSignedIn?: () => void): PasskeySignIn {
  const { t } = useTranslation('auth');
  const { passkeys } = useServices();
  const api = useApi();
  const { signIn } = useSessionActions();
  const getFailureText = useRequestFailureText();

  const {
    data: status,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post('/auth/passkey/sign-in/options');
      const result = await passkeys.get(options);
      if (result.status === 'completed') {
        const body = { challengeId, credential: result.credential };
        await signIn(await api.post('/auth/passkey/sign-in/verify', { body }));
        onSignedIn?.();
      }
      return result.status;
    },
  });

  function getErrorText(): string | undefined {
    if (error instanceof ApiError && !error.isRefusal) return getFailureText(error);
    if (error) return t('passkeys.notAccepted');
    return status === 'noCredential' ? t('passkeys.notFound') : undefined;
  }

  return {
    isSupported: passkeys.isSupported(),
    isSigningIn: isPending,
    error: getErrorText(),
    signInWithPasskey: () => mutate(),
  };
}
