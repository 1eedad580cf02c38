import type { Billing } from './billing';
import type {
  AppLifecycle,
  ClipboardAccess,
  Clock,
  Connectivity,
  CrashReports,
  DeviceLocale,
  Dialogs,
  ExternalLinks,
} from './device';
import type { FileSharing, LocalFiles, Pickers } from './files';
import type { LocalNotifications } from './notifications';
import type { Passkeys } from './passkeys';
import type { Push } from './push';
import type { DeviceStorage, SecureStorage } from './storage';
import type { NativeViews } from './views';

/** Everything that the app needs from the device. Each entry point passes one to `App`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  push: Push;
  storage: DeviceStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  locale: DeviceLocale;
  notifications: LocalNotifications;
  crashReports: CrashReports;
  passkeys: Passkeys;
  pickers: Pickers;
  localFiles: LocalFiles;
  share: FileSharing;
  clipboard: ClipboardAccess;
  links: ExternalLinks;
  dialogs: Dialogs;
  views: NativeViews;
}
