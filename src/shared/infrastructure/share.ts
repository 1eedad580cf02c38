import Share from 'react-native-share';

import type { FileSharing } from '@/shared/ports';

import { copyForOtherApps, toFileUri } from './filePaths';

export const nativeShare: FileSharing = {
  async shareFile(file) {
    const url = toFileUri(await copyForOtherApps(file));
    const result = await Share.open({ url, type: file.mime, failOnCancel: false });
    return result.success;
  },
};
