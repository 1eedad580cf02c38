import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@/shared/ports';

import { createFakeServices } from '../../fakeServices';
import type { FakeServices } from '../../fakeServices';
import { useDeviceSettings, watchSetting } from '../settingsStore';
import { browserDialogs } from '../views/confirmationDialog';
import { PreviewDatePicker } from '../views/PreviewDatePicker';
import { PreviewWebPage } from '../views/PreviewWebPage';
import { browserLocalFiles, browserShare } from './files';
import { emulateNetwork } from './network';
import { browserPasskeys } from './passkeys';
import { browserPickers } from './pickers';
import { browserSecureStorage } from './secureStorage';

type BrowserPort = 'passkeys' | 'pickers' | 'localFiles' | 'share' | 'dialogs';

/** The in-memory fakes, except where the browser can do the real thing. */
export type PreviewServices = Omit<FakeServices, BrowserPort> & Pick<Services, BrowserPort>;

function bindConnectivity({ connectivity }: FakeServices): void {
  function updateConnectivity(): void {
    connectivity.setOnline(useDeviceSettings.getState().isOnline && navigator.onLine);
  }
  watchSetting('isOnline', updateConnectivity);
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  emulateNetwork(connectivity);
}

function bindSettings(fakes: FakeServices): void {
  watchSetting('languageTag', fakes.locale.setLanguageTag);
  watchSetting('purchaseOutcome', fakes.billing.setPurchaseOutcome);
  watchSetting('entitlement', fakes.billing.setEntitlement);
  watchSetting('notificationPermission', permission => {
    fakes.notifications.setPermission(permission);
    fakes.push.setPermissionGranted(permission !== 'denied');
  });
  watchSetting('clockOffsetMs', offsetMs => {
    fakes.clock.setOffset(offsetMs);
    // On a phone, the app learns of a changed date when it returns to the foreground.
    fakes.lifecycle.setInForeground(true);
  });
  document.addEventListener('visibilitychange', () =>
    fakes.lifecycle.setInForeground(!document.hidden),
  );
}

export function createPreviewServices(apiUrl: string): PreviewServices {
  const fakes = createFakeServices();
  bindConnectivity(fakes);
  bindSettings(fakes);

  return {
    ...fakes,
    apiUrl,
    storage: { open: createAsyncStorage },
    secureStorage: browserSecureStorage,
    passkeys: browserPasskeys,
    pickers: browserPickers,
    localFiles: browserLocalFiles,
    share: browserShare,
    dialogs: browserDialogs,
    views: { DatePicker: PreviewDatePicker, WebPage: PreviewWebPage },
  };
}
