import { useTranslation } from 'react-i18next';

import { hasErrorStatus, useRequestFailureText } from '@/shared/api';

import { ContentNotUploadedError } from '../application/contentStore';

/** Returns a function that explains why a row's content could not be loaded. */
export function useContentFailureText(): (error: unknown) => string {
  const { t } = useTranslation('files');
  const describeRequestFailure = useRequestFailureText();
  return error => {
    if (error instanceof ContentNotUploadedError) return t('unavailable.notUploaded');
    return hasErrorStatus(error, 404) ? t('unavailable.removed') : describeRequestFailure(error);
  };
}
