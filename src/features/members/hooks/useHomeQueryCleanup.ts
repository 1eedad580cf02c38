import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHasLoadedHomes, useHomes, type HomeDetails } from '@/shared/sync';

const KEY_PREFIX = 'home';

/** A query with this key is deleted from the device when the user's access to `home` changes. */
export function buildHomeQueryKey(home: HomeDetails | null, ...parts: string[]): unknown[] {
  return [KEY_PREFIX, home?.id, home?.accessVersion, ...parts];
}

export function useHomeQueryCleanup(): void {
  const queryClient = useQueryClient();
  const hasLoadedHomes = useHasLoadedHomes();
  const homes = useHomes();

  useEffect(() => {
    if (!hasLoadedHomes) return;
    queryClient.removeQueries({
      queryKey: [KEY_PREFIX],
      predicate: ({ queryKey: [, homeId, accessVersion] }) =>
        !homes.some(home => home.id === homeId && home.accessVersion === accessVersion),
    });
  }, [hasLoadedHomes, homes, queryClient]);
}
