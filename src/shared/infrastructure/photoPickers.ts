import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerResponse, OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { MAX_PHOTO_DIMENSION } from '@/shared/ports';
import type { PickResult } from '@/shared/ports';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

function toPickResult(response: ImagePickerResponse): PickResult {
  const { didCancel, errorCode, errorMessage, assets } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission' || errorCode === 'camera_unavailable') {
    return { status: 'denied' };
  }
  const { uri, fileName = 'photo.jpg', type, fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`The image picker returned no photo: ${errorMessage ?? errorCode}`);
  }
  // iOS reports JPEG as "image/jpg", which is not a registered type.
  const mime = !type || type === 'image/jpg' ? 'image/jpeg' : type;
  return { status: 'picked', file: { uri, name: fileName, mime, sizeBytes: fileSize } };
}

export async function takePhoto(): Promise<PickResult> {
  // After a denial, the image picker would show a black viewfinder on iOS and report nothing.
  // Android hands over to the camera app, which needs no permission from this one.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return toPickResult(await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' }));
}

/** The system's photo picker needs no permission on either platform. */
export async function pickPhoto(): Promise<PickResult> {
  return toPickResult(await launchImageLibrary(PHOTO_OPTIONS));
}
