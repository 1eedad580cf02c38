import type { CrashReports } from '@/shared/ports';

export interface FakeCrashReports extends CrashReports {
  recordedErrors: Error[];
}

export function createFakeCrashReports(): FakeCrashReports {
  const recordedErrors: Error[] = [];
  return {
    recordedErrors,
    recordError(error) {
      recordedErrors.push(error);
    },
  };
}
