import type { Services } from '@/shared/ports';

import { createFakeBilling } from './billing.fake';
import type { FakeBilling } from './billing.fake';
import { createFakeClipboard } from './clipboard.fake';
import { createFakeClock } from './clock.fake';
import type { FakeClock } from './clock.fake';
import { createFakeConnectivity } from './connectivity.fake';
import type { FakeConnectivity } from './connectivity.fake';
import { createFakeCrashReports } from './crashReports.fake';
import type { FakeCrashReports } from './crashReports.fake';
import { createFakeDialogs } from './dialogs.fake';
import type { FakeDialogs } from './dialogs.fake';
import { createFakeLifecycle } from './lifecycle.fake';
import type { FakeLifecycle } from './lifecycle.fake';
import { createFakeLinks } from './links.fake';
import type { FakeLinks } from './links.fake';
import { createFakeLocale } from './locale.fake';
import type { FakeLocale } from './locale.fake';
import { createFakeLocalFiles } from './localFiles.fake';
import type { FakeLocalFiles } from './localFiles.fake';
import { createFakeNotifications } from './notifications.fake';
import type { FakeNotifications } from './notifications.fake';
import { createFakePasskeys } from './passkeys.fake';
import type { FakePasskeys } from './passkeys.fake';
import { createFakePickers } from './pickers.fake';
import type { FakePickers } from './pickers.fake';
import { createFakePush } from './push.fake';
import type { FakePush } from './push.fake';
import { createFakeShare } from './share.fake';
import type { FakeShare } from './share.fake';
import { createFakeKeyValueStore, createFakeStorage } from './storage.fake';
import { fakeViews } from './views.fake';

export interface FakeServices extends Services {
  billing: FakeBilling;
  push: FakePush;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  clock: FakeClock;
  locale: FakeLocale;
  notifications: FakeNotifications;
  crashReports: FakeCrashReports;
  passkeys: FakePasskeys;
  pickers: FakePickers;
  localFiles: FakeLocalFiles;
  share: FakeShare;
  links: FakeLinks;
  dialogs: FakeDialogs;
}

/** One device held in memory, with a control for each port. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  const localFiles = createFakeLocalFiles();

  return {
    apiUrl: 'https://api.newel.test',
    billing: createFakeBilling(clock),
    push: createFakePush(),
    storage: createFakeStorage(),
    secureStorage: createFakeKeyValueStore(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    clock,
    locale: createFakeLocale(),
    notifications: createFakeNotifications(clock),
    crashReports: createFakeCrashReports(),
    passkeys: createFakePasskeys(),
    pickers: createFakePickers(localFiles),
    localFiles,
    share: createFakeShare(),
    clipboard: createFakeClipboard(),
    links: createFakeLinks(),
    dialogs: createFakeDialogs(),
    views: fakeViews,
  };
}
