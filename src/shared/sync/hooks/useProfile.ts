import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Profile } from '@/shared/domain/entities';

import { useApi } from './useSession';

export const PROFILE_QUERY_KEY = ['profile'];

/** The signed-in user's name and plan, cached for offline reading. */
export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => api.get('/me') });
}
