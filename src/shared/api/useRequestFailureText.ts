import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyRequestFailure, hasErrorCode } from './apiError';

/** Returns a function that explains a failed online request in the user's words. */
export function useRequestFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error =>
      hasErrorCode(error, 'network')
        ? t('requestFailure.unreachable')
        : t(`requestFailure.${classifyRequestFailure(error)}`),
    [t],
  );
}
