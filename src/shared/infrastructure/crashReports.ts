import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReports } from '@/shared/ports';

import { redactError } from './redactError';

/** Wraps the handler for uncaught JavaScript errors that `getCrashlytics` installs. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
}

/** A build without Firebase's configuration file has no Firebase app, and drops its reports. */
export function createNativeCrashReports(): CrashReports {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  // A debug build collects nothing, and keeps its messages for the error overlay.
  if (crashlytics?.isCrashlyticsCollectionEnabled) {
    redactUncaughtErrors();
  }

  return {
    recordError(error) {
      try {
        if (crashlytics !== null) {
          recordError(crashlytics, redactError(error));
        }
      } catch {
        // The caller is already handling an error, and a lost report must not add another.
      }
    },
  };
}
