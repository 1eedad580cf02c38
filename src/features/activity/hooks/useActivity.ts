import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { buildHomeQueryKey } from '@/features/members';
import { useActiveHome, useApi, useSyncEvent } from '@/shared/sync';

import { groupByDay, type ActivityDay } from '../domain/activity';

export function useActivity(projectId: string): UseInfiniteQueryResult<ActivityDay[]> {
  const api = useApi();
  const home = useActiveHome();
  const query = useInfiniteQuery({
    queryKey: buildHomeQueryKey(home, 'activity', projectId),
    queryFn: ({ pageParam }) =>
      api.get('/homes/{homeId}/projects/{projectId}/activity', {
        path: { homeId: home?.id ?? '', projectId },
        query: { before: pageParam },
      }),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => groupByDay(pages.flatMap(page => page.entries)),
    enabled: home !== null,
    staleTime: 0,
  });

  useSyncEvent('homeChanged', ({ homeId, cause }) => {
    if (homeId === home?.id && cause === 'pull') void query.refetch();
  });
  return query;
}
