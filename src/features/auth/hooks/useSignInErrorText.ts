import { useTranslation } from 'react-i18next';

import { hasErrorCode, hasErrorStatus, useRequestFailureText } from '@/shared/api';

/** Returns a function that explains a failed sign-in request, or undefined for no error. */
export function useSignInErrorText(): (error: Error | null) => string | undefined {
  const { t } = useTranslation('auth');
  const getFailureText = useRequestFailureText();
  return error => {
    if (hasErrorCode(error, 'invalid_code')) return t('errors.invalidCode');
    if (hasErrorCode(error, 'mail_unavailable')) return t('errors.mailUnavailable');
    if (hasErrorStatus(error, 422)) return t('errors.invalidEmail');
    if (hasErrorCode(error, 'too_many_codes')) return t('errors.tooManyCodes');
    return error ? getFailureText(error) : undefined;
  };
}
