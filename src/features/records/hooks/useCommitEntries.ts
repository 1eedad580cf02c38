import type { Change } from '@/shared/domain/changes';
import { useActiveHome, useCommit } from '@/shared/sync';

export function useCanStoreRecords(): boolean {
  return useActiveHome()?.capabilities.canStoreRecords ?? false;
}

/** Commits new entries, to the device-only store when the plan does not allow them on the server. */
export function useCommitEntries(): (changes: readonly Change[]) => Promise<boolean> {
  const commit = useCommit();
  const canStoreRecords = useCanStoreRecords();
  return changes => commit(changes, { isDeviceOnly: !canStoreRecords });
}
