import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorStatus, useRequestFailureText } from '@/shared/api';
import { useServices, type LocalFile } from '@/shared/ports';
import { showToast } from '@/shared/ui';

import { ContentNotUploadedError } from '../application/contentStore';
import type { ContentRow } from '../domain/fileContent';
import { useLocalFileResolver } from './useContentStore';

interface ContentActions {
  isBusy: boolean;
  openContent: () => void;
  shareContent: () => void;
}

/** Returns a function that explains why a row's content could not be loaded. */
export function useContentFailureText(): (error: unknown) => string {
  const { t } = useTranslation('files');
  const describeRequestFailure = useRequestFailureText();
  return error => {
    if (error instanceof ContentNotUploadedError) return t('unavailable.notUploaded');
    return hasErrorStatus(error, 404) ? t('unavailable.removed') : describeRequestFailure(error);
  };
}

/** Hands a row's content to the system viewer or the share sheet, after downloading it. */
export function useContentActions(row: ContentRow): ContentActions {
  const { localFiles, share } = useServices();
  const resolveLocalFile = useLocalFileResolver();
  const describeFailure = useContentFailureText();
  const { mutate, isPending } = useMutation({
    mutationFn: async (handleFile: (file: LocalFile) => Promise<boolean>) =>
      handleFile(await resolveLocalFile(row)),
    onError: error => showToast({ message: describeFailure(error), isError: true }),
  });

  return {
    isBusy: isPending,
    // Without a viewer for its type, the file can still be sent to another app.
    openContent: () =>
      mutate(async file => (await localFiles.openDocument(file)) || share.shareFile(file)),
    shareContent: () => mutate(file => share.shareFile(file)),
  };
}
