import { useShallow } from 'zustand/react/shallow';

import { getHomeDetails } from '../local/homeDetails';
import type { HomeDetails } from '../local/homeDetails';
import type { LocalData } from '../local/localData';
import { useLocalData, useLocalHome } from './useLocalData';

function listHomeDetails(data: LocalData | undefined): HomeDetails[] {
  return data?.listings?.map(listing => getHomeDetails(data, listing)) ?? [];
}

/** Every home that the user belongs to or works in. */
export function useHomes(): readonly HomeDetails[] {
  return useLocalData(useShallow(listHomeDetails));
}

/** False until the home list has been fetched once, when an empty list means nothing yet. */
export function useHasLoadedHomes(): boolean {
  return useLocalData(data => Boolean(data?.listings));
}

export function useActiveHomeId(): string | null {
  return useLocalHome(home => home?.id ?? null);
}

/** Null while signed out, and for a user without a home. */
export function useActiveHome(): HomeDetails | null {
  const homeId = useActiveHomeId();
  return useLocalData(data => {
    const listing = homeId === null ? undefined : data?.findListing(homeId);
    return data && listing ? getHomeDetails(data, listing) : null;
  });
}

export function isProjectEditable(home: HomeDetails | null, projectId: string): boolean {
  const capabilities = home?.capabilities;
  return Boolean(capabilities?.canEdit && !capabilities.readOnlyProjectIds.includes(projectId));
}

export function useIsProjectEditable(projectId: string): boolean {
  return isProjectEditable(useActiveHome(), projectId);
}
