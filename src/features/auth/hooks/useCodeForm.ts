import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api';
import { useApi, useSessionActions } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { CODE_LENGTH, normalizeCode } from '../domain/credentials';
import { useCodeRequest } from './useCodeRequest';
import { usePasskeyOfferStore } from './usePasskeyOfferStore';
import { useSignInErrorText } from './useSignInErrorText';

export interface CodeForm {
  code: string;
  error: string | undefined;
  hasTimedOut: boolean;
  isVerifying: boolean;
  isResending: boolean;
  /** Verifies the code as soon as its last digit is entered. */
  setCode: (text: string) => void;
  verifyCode: () => void;
  resendCode: () => void;
}

export function useCodeForm(email: string, onSignedIn?: () => void): CodeForm {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { signIn } = useSessionActions();
  const passkeyOffer = usePasskeyOfferStore();
  const getErrorText = useSignInErrorText();
  const resend = useCodeRequest();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) => {
      const grant = await api.post('/auth/verify', { body: { email, code: enteredCode } });
      await passkeyOffer.enable(grant.user.id);
      await signIn(grant);
    },
    onSuccess: onSignedIn,
    onError: error => {
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  function verifyCode(enteredCode: string): void {
    setIsIncomplete(enteredCode.length < CODE_LENGTH);
    if (enteredCode.length === CODE_LENGTH && !verification.isPending) {
      verification.mutate(enteredCode);
    }
  }

  return {
    code,
    error: isIncomplete ? t('errors.incompleteCode') : getErrorText(verification.error),
    hasTimedOut: hasErrorCode(verification.error, 'timeout'),
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    setCode: text => {
      const enteredCode = normalizeCode(text);
      if (enteredCode === code || verification.isPending) return;
      setCode(enteredCode);
      setIsIncomplete(false);
      verification.reset();
      if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
    },
    verifyCode: () => verifyCode(code),
    resendCode: () =>
      resend.mutate(email, {
        onSuccess: () => {
          setCode('');
          verification.reset();
          showToast({ message: t('code.resent') });
        },
        onError: error => showToast({ message: getErrorText(error) ?? '', isError: true }),
      }),
  };
}
