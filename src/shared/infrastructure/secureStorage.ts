import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStorage } from '@/shared/ports';

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable when iOS launches the app on a locked phone, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`The keychain did not store the key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
