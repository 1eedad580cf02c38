import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/shared/ports';
import { useSyncEngine } from '@/shared/sync';

import {
  removeAbandonedImports,
  removeHiddenDownloads,
  replaceUploadedImports,
} from '../application/contentCleanup';
import { useContentStore } from './useContentStore';
import { buildContentQueryKey } from './useContentUri';

/** Removes obsolete content from this device, at launch and after each sync round. */
export function useContentCleanup(): void {
  const { crashReports } = useServices();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const contentStore = useContentStore();

  useEffect(() => {
    const removeObsoleteCopies = async (): Promise<void> => {
      for (const rowId of await removeHiddenDownloads(engine, contentStore)) {
        // The row can return, and its cached URI would name a removed file.
        queryClient.removeQueries({ queryKey: buildContentQueryKey(rowId) });
      }
      await replaceUploadedImports(engine, contentStore);
    };

    removeAbandonedImports(engine, contentStore)
      .then(removeObsoleteCopies)
      .catch(crashReports.recordError);
    return engine.activity.subscribe(({ isSyncing }) => {
      if (!isSyncing) removeObsoleteCopies().catch(crashReports.recordError);
    });
  }, [contentStore, crashReports, engine, queryClient]);
}
