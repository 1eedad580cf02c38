import { Linking } from 'react-native';

import type { ExternalLinks } from '@/shared/ports';

import { isWebUrl } from './webUrl';

function checkSuccess(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    () => false,
  );
}

/** Keeps the leading number and drops what follows it, such as "ext. 12". */
function toDialableNumber(phoneNumber: string): string {
  const [leadingNumber = ''] = /\+?[\d(][\d\s()./-]*/.exec(phoneNumber) ?? [];
  return leadingNumber.replace(/[^\d+]/g, '');
}

export const nativeLinks: ExternalLinks = {
  openUrl: async url => isWebUrl(url) && checkSuccess(Linking.openURL(url)),
  async dialPhoneNumber(phoneNumber) {
    const dialableNumber = toDialableNumber(phoneNumber);
    return dialableNumber !== '' && checkSuccess(Linking.openURL(`tel:${dialableNumber}`));
  },
  openAppSettings: () => checkSuccess(Linking.openSettings()),
};
