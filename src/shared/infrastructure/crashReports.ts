import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReports } from '@/shared/ports';

/** A build without Firebase's configuration file has no Firebase app, and drops its reports. */
export function createNativeCrashReports(): CrashReports {
  // `getCrashlytics` also installs the handler for uncaught JavaScript errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  return {
    recordError(error) {
      try {
        if (crashlytics !== null) {
          recordError(crashlytics, error);
        }
      } catch {
        // The caller is already handling an error, and a lost report must not add another.
      }
    },
  };
}
