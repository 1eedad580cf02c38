import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStore, Unsubscribe } from '@/shared/ports';

import { ApiError } from './apiError';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
/** Raise this when a cached response changes shape; the stored cache is then discarded. */
const CACHE_VERSION = '1';

function shouldRetry(failureCount: number, error: Error): boolean {
  const isServerError = error instanceof ApiError && (error.status ?? 0) >= 500;
  return isServerError && failureCount < MAX_RETRY_COUNT;
}

/** A query whose refetch failed keeps its data, so that it stays readable offline. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/** Offline, a query or mutation fails at once with the code `offline`; it is never paused. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export interface StoredQueryCache {
  client: QueryClient;
  restore(): Promise<void>;
  startSaving(): Unsubscribe;
  erase(): Promise<void>;
}

/** One user's online responses. A query opts out of storage with `meta: { isPersisted: false }`. */
export function createStoredQueryCache(storage: KeyValueStore): StoredQueryCache {
  const client = createQueryClient();
  let isErased = false;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // The persister throttles its writes, so the last one can arrive after `erase`.
      setItem: async (key, value) => (isErased ? undefined : storage.setItem(key, value)),
    },
  });
  const options = { queryClient: client, persister, buster: CACHE_VERSION };
  return {
    client,
    // An unreadable cache is removed by the library, and its queries are fetched again.
    restore: () =>
      persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined),
    startSaving: () =>
      persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery } }),
    async erase() {
      isErased = true;
      client.clear();
      await persister.removeClient();
    },
  };
}
