import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickPhoto, takePhoto } from '../photoPickers';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('a photo from iOS gets the registered JPEG type', async () => {
  const asset = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

  expect(await pickPhoto()).toEqual({
    status: 'picked',
    file: { uri: 'file:///tmp/a.jpg', name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 9 },
  });
});

test('closing the library is a cancellation', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickPhoto()).toEqual({ status: 'cancelled' });
});

test('a failure of the library rejects with its message', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(pickPhoto()).rejects.toThrow('Unsupported file type');
});

test('a blocked iOS camera permission is a denial, without opening the camera', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await takePhoto()).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a device with no camera is a denial', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

  expect(await takePhoto()).toEqual({ status: 'denied' });
});

test('Android opens the camera without requesting a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await takePhoto();

  expect(request).not.toHaveBeenCalled();
});
