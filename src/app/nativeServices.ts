import { Platform } from 'react-native';

import { unavailableBilling } from '@/shared/infrastructure/billing';
import { nativeClipboard } from '@/shared/infrastructure/clipboard';
import { createNativeConnectivity } from '@/shared/infrastructure/connectivity';
import { createNativeCrashReports } from '@/shared/infrastructure/crashReports';
import { nativeDialogs } from '@/shared/infrastructure/dialogs';
import { pickDocument } from '@/shared/infrastructure/documentPicker';
import { removeCopiesForOtherApps } from '@/shared/infrastructure/filePaths';
import { nativeLifecycle } from '@/shared/infrastructure/lifecycle';
import { nativeLinks } from '@/shared/infrastructure/links';
import { nativeLocale } from '@/shared/infrastructure/locale';
import { nativeLocalFiles } from '@/shared/infrastructure/localFiles';
import { createNativeNotifications } from '@/shared/infrastructure/notifications';
import { nativePasskeys } from '@/shared/infrastructure/passkeys';
import { pickPhoto, takePhoto } from '@/shared/infrastructure/photoPickers';
import { unavailablePush } from '@/shared/infrastructure/push';
import { nativeSecureStorage } from '@/shared/infrastructure/secureStorage';
import { nativeShare } from '@/shared/infrastructure/share';
import { nativeStorage } from '@/shared/infrastructure/storage';
import { AndroidDatePicker } from '@/shared/infrastructure/views/AndroidDatePicker';
import { IosDatePicker } from '@/shared/infrastructure/views/IosDatePicker';
import { NativeWebPage } from '@/shared/infrastructure/views/NativeWebPage';
import type { Services } from '@/shared/ports';

import appConfig from '../../app.json';

/** The phone's adapters. The API is reached only over HTTPS, at the host in `app.json`. */
export function createNativeServices(): Services {
  const crashReports = createNativeCrashReports();
  removeCopiesForOtherApps().catch(crashReports.recordError);
  return {
    apiUrl: `https://${appConfig.apiHost}`,
    billing: unavailableBilling,
    push: unavailablePush,
    storage: nativeStorage,
    secureStorage: nativeSecureStorage,
    connectivity: createNativeConnectivity(),
    lifecycle: nativeLifecycle,
    clock: { now: () => Date.now() },
    locale: nativeLocale,
    notifications: createNativeNotifications(
      appConfig.displayName,
      nativeStorage.open('notification-permission'),
    ),
    crashReports,
    passkeys: nativePasskeys,
    pickers: { takePhoto, pickPhoto, pickDocument },
    localFiles: nativeLocalFiles,
    share: nativeShare,
    clipboard: nativeClipboard,
    links: nativeLinks,
    dialogs: nativeDialogs,
    views: {
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      WebPage: NativeWebPage,
    },
  };
}
