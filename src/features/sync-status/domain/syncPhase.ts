import type { SyncStatus } from '@/shared/sync';

export type SyncPhase = 'expired' | 'failed' | 'offline' | 'unreachable' | 'sending' | 'synced';

/** The one state to show. A state that needs the user comes before one that passes by itself. */
export function getSyncPhase(status: SyncStatus): SyncPhase {
  if (status.isSessionExpired) return 'expired';
  if (status.failureCount > 0) return 'failed';
  if (!status.isOnline) return 'offline';
  if (status.hasError) return 'unreachable';
  return status.pendingCount > 0 ? 'sending' : 'synced';
}
