import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '@/shared/domain/changes';
import { useServices } from '@/shared/ports';
import { showToast } from '@/shared/ui';

import { useSyncEngine } from './runtimeContext';
import { useActiveHomeId } from './useHomes';

export interface CommitOptions {
  /** Shows this text in a toast whose Undo button reverts the changes. */
  undoMessage?: string;
  /** Keeps created rows on this device until the home's plan allows them on the server. */
  isDeviceOnly?: boolean;
}

/** Applies `changes` at once, and resolves to whether they were stored. Never rejects. */
export type Commit = (changes: readonly Change[], options?: CommitOptions) => Promise<boolean>;

export function useCommit(): Commit {
  const { t } = useTranslation();
  const { crashReports } = useServices();
  const engine = useSyncEngine();
  const homeId = useActiveHomeId();

  return useCallback(
    async function commit(changes, { undoMessage, isDeviceOnly } = {}): Promise<boolean> {
      try {
        if (homeId === null) {
          throw new Error('commit requires an active home, but the user has none');
        }
        const undoChanges = await engine.commit(homeId, changes, isDeviceOnly);
        if (undoMessage) {
          const action = { label: t('undo'), onPress: () => commit(undoChanges) };
          showToast({ message: undoMessage, action });
        }
        return true;
      } catch (error) {
        crashReports.recordError(error as Error);
        showToast({ message: t('saveFailed'), isError: true });
        return false;
      }
    },
    [crashReports, engine, homeId, t],
  );
}
