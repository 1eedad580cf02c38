import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyRequestFailure } from './apiError';

/** Returns a function that explains a failed online request in the user's words. */
export function useRequestFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => t(`requestFailure.${classifyRequestFailure(error)}`), [t]);
}
