import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { isImageMime, useSourceActions, type ImportedContent } from '@/features/files';
import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { useServices } from '@/shared/ports';
import { useActiveHome, useCommit } from '@/shared/sync';
import { showToast, type MenuAction } from '@/shared/ui';

interface PinCreation {
  photoActions: MenuAction[];
  /** Saves the pin, then opens its page, which supplies the title and image. */
  addProductPage: (url: string) => Promise<boolean>;
}

/** Resolves to null when this device cannot decode the image. */
function measureAspectRatio(uri: string): Promise<number | null> {
  return new Promise(resolve =>
    Image.getSize(
      uri,
      (width, height) => resolve(width > 0 && height > 0 ? width / height : null),
      () => resolve(null),
    ),
  );
}

/** New pins are tagged with `roomId`, so that they show under the room filter that is on. */
export function usePinCreation(boardId: string, roomId: string | undefined): PinCreation {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const { clock, connectivity, localFiles } = useServices();
  const commit = useCommit();
  const canBackUpPhotos = useActiveHome()?.capabilities.canBackUpPhotos ?? false;
  const location = { boardId, roomIds: roomId ? [roomId] : [] };

  const addPhoto = async ({ id, path, mime, createdAt }: ImportedContent): Promise<void> => {
    if (!isImageMime(mime)) return showToast({ message: t('add.notAnImage'), isError: true });
    // A phone that cannot decode HEIC shows the photo once the server has converted it.
    const aspectRatio = (await measureAspectRatio(await localFiles.getDisplayUri(path))) ?? 1;
    const fields = { ...location, kind: 'photo' as const, mime, aspectRatio, createdAt };
    await commit([createRow('inspirationPin', id, fields)], { isDeviceOnly: !canBackUpPhotos });
  };

  const addProductPage = async (url: string): Promise<boolean> => {
    const pinId = createId();
    const createdAt = new Date(clock.now()).toISOString();
    const wasSaved = await commit([
      createRow('inspirationPin', pinId, { ...location, kind: 'url', url, createdAt }),
    ]);
    if (wasSaved && connectivity.isOnline()) navigation.navigate('ProductPage', { pinId });
    return wasSaved;
  };

  return { photoActions: useSourceActions('image', addPhoto), addProductPage };
}
