import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api';

import { parseEmail } from '../domain/credentials';
import { useCodeRequest } from './useCodeRequest';
import { useSignInErrorText } from './useSignInErrorText';

export interface EmailForm {
  email: string;
  error: string | undefined;
  hasTimedOut: boolean;
  isSending: boolean;
  setEmail: (email: string) => void;
  requestCode: () => void;
}

export function useEmailForm(): EmailForm {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const getErrorText = useSignInErrorText();
  const request = useCodeRequest();
  const [email, setEmail] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  return {
    email,
    error: isInvalid ? t('errors.invalidEmail') : getErrorText(request.error),
    hasTimedOut: hasErrorCode(request.error, 'timeout'),
    isSending: request.isPending,
    setEmail: text => {
      setEmail(text);
      setIsInvalid(false);
      if (request.isError) request.reset();
    },
    requestCode: () => {
      const address = parseEmail(email);
      setIsInvalid(address === null);
      if (address !== null && !request.isPending) {
        request.mutate(address, {
          onSuccess: () => navigation.navigate('SignInCode', { email: address }),
        });
      }
    },
  };
}
