import { useCallback, useMemo } from 'react';

import { useServices, type LocalFile } from '@/shared/ports';
import { useApi, useSessionUser, useUserStore } from '@/shared/sync';

import { ContentStore } from '../application/contentStore';
import type { ContentRow } from '../domain/fileContent';

export function useContentStore(): ContentStore {
  const services = useServices();
  const userId = useSessionUser().id;
  const index = useUserStore();
  const api = useApi();
  return useMemo(
    () => new ContentStore(userId, services, index, api),
    [api, index, services, userId],
  );
}

/** The function downloads the content if needed, and rejects when it cannot be had. */
export function useLocalFileResolver(): (row: ContentRow) => Promise<LocalFile> {
  const contentStore = useContentStore();
  return useCallback(row => contentStore.loadOriginal(row), [contentStore]);
}
