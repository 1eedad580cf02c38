import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api';
import { useApi } from '@/shared/sync';

/** Fetches the data's coverage, and the facts of `recallNumbers`. */
export function useRecallListing(
  recallNumbers: readonly string[] = [],
): UseQueryResult<Schemas['RecallListing']> {
  const api = useApi();
  const numbers = recallNumbers.join(',');
  return useQuery({
    queryKey: ['recalls', numbers],
    queryFn: () => api.get('/recalls', { query: { numbers } }),
  });
}
