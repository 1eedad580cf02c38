import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/shared/ports';

import { AppRuntimeContext, UserRuntimeContext } from './hooks/runtimeContext';
import { AppRuntime } from './runtime/appRuntime';
import { networkTransport } from './runtime/transport';

interface DataProviderProps {
  /** Shown until the stored session and data have been read. */
  loadingView?: ReactNode;
  children: ReactNode;
}

/** Remounts `children` when the user changes, so that no state passes to the next account. */
export function RuntimeProvider({
  runtime,
  loadingView,
  children,
}: DataProviderProps & { runtime: AppRuntime }): ReactElement {
  const { isLoading, userRuntime } = useStore(runtime.state);
  return (
    <AppRuntimeContext value={runtime}>
      <UserRuntimeContext key={userRuntime?.user.id} value={userRuntime}>
        <QueryClientProvider
          client={userRuntime?.queryCache.client ?? runtime.anonymousQueryClient}
        >
          {isLoading ? loadingView : children}
        </QueryClientProvider>
      </UserRuntimeContext>
    </AppRuntimeContext>
  );
}

/** Provides the session, the API client and the user's data. Mount it inside `ServicesProvider`. */
export function DataProvider(props: DataProviderProps): ReactElement {
  const services = useServices();
  const [runtime] = useState(() => new AppRuntime(services, networkTransport));
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    runtime.start().catch(setStartError);
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  if (startError) {
    throw startError;
  }
  return <RuntimeProvider runtime={runtime} {...props} />;
}
