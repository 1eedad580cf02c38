export { DataProvider } from './DataProvider';
export type { SyncEngine } from './engine/syncEngine';
export type { SyncEvents } from './engine/syncEvents';
export { FocusScope, HomeScope, useSyncEngine } from './hooks/runtimeContext';
export { useCommit } from './hooks/useCommit';
export {
  isProjectEditable,
  useActiveHome,
  useActiveHomeId,
  useHasLoadedHomes,
  useHomes,
  useIsProjectEditable,
} from './hooks/useHomes';
export { PROFILE_QUERY_KEY, useProfile } from './hooks/useProfile';
export {
  useHomeReader,
  useRow,
  useRows,
  useRowsBy,
  useRowSyncState,
  useUnusedIdCount,
} from './hooks/useRows';
export {
  useApi,
  useIsSessionExpired,
  useIsSignedIn,
  useIsSignedOut,
  useSessionActions,
  useSessionUser,
  useUserStore,
} from './hooks/useSession';
export { useSyncEvent } from './hooks/useSyncEvent';
export { useIsOnline, useSyncStatus } from './hooks/useSyncStatus';
export type { SyncStatus } from './hooks/useSyncStatus';
export type { HomeDetails } from './local/homeDetails';
export type { RowSyncState } from './local/records';
export { resetDownloadedData } from './runtime/resetDownloadedData';
export { getUserCacheDirectory, getUserDirectory } from './runtime/userRuntime';
export { useDeviceOnlyRowCount, usePendingEntries, useSyncFailures } from './hooks/useUnsentEdits';
export type { BlockedGroup } from './local/dependencies';
export type { OutboxEntry, Refusal, StampedChange } from './local/records';
export { PLAN_LIMIT_STATUS } from './engine/planChanges';
