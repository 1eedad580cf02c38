import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/shared/ports';

import { RecoveryScreen } from '../screens/RecoveryScreen';

/** Mount it above `DataProvider`, so that recovering reads the stored data again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReports } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => crashReports.recordError(error as Error)}
    >
      {children}
    </ErrorBoundary>
  );
}
