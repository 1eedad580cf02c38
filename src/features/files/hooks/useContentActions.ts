import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, type LocalFile } from '@/shared/ports';
import { showToast } from '@/shared/ui';

import { isImageMime, type ContentRow } from '../domain/fileContent';
import { useContentFailureText } from './useContentFailureText';
import { useLocalFileResolver } from './useContentStore';

interface ContentActions {
  isBusy: boolean;
  openContent: () => void;
  shareContent: () => void;
}

/** Hands a row's content to the system viewer or the share sheet, after downloading it. */
export function useContentActions(row: ContentRow): ContentActions {
  const { t } = useTranslation(['files', 'common']);
  const { dialogs, localFiles, share } = useServices();
  const resolveLocalFile = useLocalFileResolver();
  const describeFailure = useContentFailureText();
  const { mutate, isPending } = useMutation({
    mutationFn: async (handleFile: (file: LocalFile) => Promise<boolean>) =>
      handleFile(await resolveLocalFile(row)),
    onError: error => showToast({ message: describeFailure(error), isError: true }),
  });

  const shareFile = async (file: LocalFile): Promise<boolean> => {
    // The server removes location metadata, so only a photo that is not uploaded can have it.
    const canRevealLocation = row.storageKey === null && isImageMime(row.mime);
    const isConfirmed =
      !canRevealLocation ||
      (await dialogs.confirm({
        title: t('locationWarning.title'),
        message: t('locationWarning.message'),
        confirmLabel: t('share'),
        cancelLabel: t('common:cancel'),
      }));
    return isConfirmed && share.shareFile(file);
  };

  return {
    isBusy: isPending,
    // Without a viewer for its type, the file can still be sent to another app.
    openContent: () =>
      mutate(async file => (await localFiles.openDocument(file)) || shareFile(file)),
    shareContent: () => mutate(shareFile),
  };
}
