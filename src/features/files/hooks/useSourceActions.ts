import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { createId } from '@/shared/domain/ids';
import { useServices, type PickedFile, type PickResult } from '@/shared/ports';
import { useActiveHomeId } from '@/shared/sync';
import { showToast, type MenuAction } from '@/shared/ui';

import { BYTES_PER_MEGABYTE, MAX_UPLOAD_MEGABYTES } from '../domain/fileContent';
import { useContentStore } from './useContentStore';

type Source = 'camera' | 'library' | 'document';

/** A picked file that is now in the app's own storage, waiting for its row. */
export interface ImportedContent extends Omit<PickedFile, 'uri' | 'name'> {
  /** The id that the row must have. */
  id: string;
  path: string;
  /** Null for a photo, whose name from the camera means nothing to the user. */
  name: string | null;
  createdAt: string;
}

const SOURCE_ICONS = { camera: Camera, library: Images, document: FolderOpen };

/** The camera, photo library and file picker, as actions for an `ActionSheet`. */
export function useSourceActions(
  filter: 'any' | 'image',
  onImported: (content: ImportedContent) => Promise<void>,
): MenuAction[] {
  const { t } = useTranslation(['files', 'common']);
  const { pickers, dialogs, clock, crashReports } = useServices();
  const contentStore = useContentStore();
  const homeId = useActiveHomeId();

  const openPicker = (source: Source): Promise<PickResult> => {
    if (source === 'document') return pickers.pickDocument(filter);
    return source === 'camera' ? pickers.takePhoto() : pickers.pickPhoto();
  };

  const offerFilePicker = async (source: Source): Promise<void> => {
    const isAccepted = await dialogs.confirm({
      title: t(source === 'camera' ? 'denied.cameraTitle' : 'denied.libraryTitle'),
      message: t('denied.message'),
      confirmLabel: t('source.document'),
      cancelLabel: t('common:cancel'),
    });
    if (isAccepted) await importFromSource('document');
  };

  const importFromSource = async (source: Source): Promise<void> => {
    const result = await openPicker(source);
    if (result.status === 'denied') return offerFilePicker(source);
    if (result.status === 'cancelled' || homeId === null) return;

    const { name, mime, sizeBytes } = result.file;
    if (sizeBytes > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE) {
      return showToast({ message: t('tooLarge', { limit: MAX_UPLOAD_MEGABYTES }), isError: true });
    }
    const id = createId();
    const path = await contentStore.importFile({ id, homeId, mime }, result.file);
    const createdAt = new Date(clock.now()).toISOString();
    const documentName = source === 'document' ? name : null;
    await onImported({ id, path, name: documentName, mime, sizeBytes, createdAt });
  };

  const reportFailure = (error: Error): void => {
    // The original message may contain the file's name.
    crashReports.recordError(new Error(`Importing a picked file failed with ${error.name}`));
    showToast({ message: t('importFailed'), isError: true });
  };

  return (['camera', 'library', 'document'] as const).map(source => ({
    label: t(`source.${source}`),
    icon: SOURCE_ICONS[source],
    tone: 'info',
    onPress: () => importFromSource(source).catch(reportFailure),
  }));
}
