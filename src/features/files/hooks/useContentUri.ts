import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ContentRow, ContentVariant } from '../domain/fileContent';
import { useContentStore } from './useContentStore';

export function buildContentQueryKey(rowId: string, ...parts: (string | null)[]): unknown[] {
  return ['contentUri', rowId, ...parts];
}

/** Loads a URI for `<Image>`. After a failure it loads again when the app reconnects. */
export function useContentUri(row: ContentRow, variant: ContentVariant): UseQueryResult<string> {
  const contentStore = useContentStore();
  return useQuery({
    queryKey: buildContentQueryKey(row.id, row.storageKey, variant),
    queryFn: () => contentStore.loadDisplayUri(row, variant),
    staleTime: query => (query.state.data === undefined ? 0 : 'static'),
    // Keeps a photo on screen when its upload completes, but not in a recycled list cell.
    placeholderData: (uri, query) => (query?.queryKey[1] === row.id ? uri : undefined),
    meta: { isPersisted: false },
  });
}
