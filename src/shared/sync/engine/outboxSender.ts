import { ApiError, hasErrorStatus } from '@/shared/api';

import { partitionOutbox } from '../local/dependencies';
import type { LocalHome } from '../local/localHome';
import type { OutboxEntry, Refusal } from '../local/records';
import type { SyncApi } from './syncApi';

const MAX_CHANGES_PER_REQUEST = 5000;
/** A character is at most three bytes of UTF-8, which keeps a request under the 10 MB limit. */
const MAX_CHARACTERS_PER_REQUEST = 3_000_000;
const SERVER_ERRORS_BEFORE_ISOLATION = 3;
/** When more single mutations than this fail with 500, the server is the cause, not a mutation. */
const MAX_SKIPPED_ENTRIES = 2;

export interface SenderListener {
  onAccepted(home: LocalHome, entries: readonly OutboxEntry[]): void;
  onRefused(home: LocalHome, refusal: Refusal): void;
}

function selectBatch(entries: readonly OutboxEntry[]): OutboxEntry[] {
  let changeCount = 0;
  let characterCount = 0;
  const overflowIndex = entries.findIndex(entry => {
    changeCount += entry.changes.length;
    characterCount += JSON.stringify(entry.changes).length;
    return changeCount > MAX_CHANGES_PER_REQUEST || characterCount > MAX_CHARACTERS_PER_REQUEST;
  });
  return entries.slice(0, overflowIndex === -1 ? undefined : Math.max(overflowIndex, 1));
}

/** Sends outboxes in order. An entry is removed only after the server's rows are stored. */
export class OutboxSender {
  /** The entries of a batch that failed for an unknown cause. They are sent one at a time. */
  private readonly suspectEntries = new WeakSet<OutboxEntry>();
  private readonly serverErrorCounts = new Map<string, number>();

  constructor(
    private readonly api: SyncApi,
    private readonly listener: SenderListener,
  ) {}

  /** Resolves when nothing sendable is left, and rejects on a failure that needs a later retry. */
  async sendOutbox(home: LocalHome): Promise<void> {
    const skippedRowIds = new Set<string>();
    const skipErrors: unknown[] = [];
    for (;;) {
      const batch = await this.findNextBatch(home, skippedRowIds);
      if (batch.length === 0) {
        break;
      }
      try {
        await this.sendBatch(home, batch);
      } catch (error) {
        if (!this.isIsolatedServerError(batch, error) || skipErrors.length >= MAX_SKIPPED_ENTRIES) {
          this.countServerError(home, batch, error);
          throw error;
        }
        skipErrors.push(error);
        batch[0]?.changes.forEach(change => skippedRowIds.add(change.id));
      }
    }
    if (skipErrors.length > 0) {
      throw skipErrors[0];
    }
  }

  private async findNextBatch(home: LocalHome, skippedRowIds: Set<string>): Promise<OutboxEntry[]> {
    const { sendableEntries } = partitionOutbox(
      await home.edits.listStoredEntries(),
      entry => entry.refusal !== undefined || entry.changes.some(({ id }) => skippedRowIds.has(id)),
    );
    const [firstEntry] = sendableEntries;
    const isIsolating = firstEntry !== undefined && this.suspectEntries.has(firstEntry);
    return isIsolating ? [firstEntry] : selectBatch(sendableEntries);
  }

  private async sendBatch(home: LocalHome, batch: OutboxEntry[]): Promise<void> {
    try {
      const rows = await this.api.pushEntries(home.id, batch);
      await home.replica.saveRows(rows);
      await home.edits.removeEntries(batch);
      this.serverErrorCounts.delete(home.id);
      this.listener.onAccepted(home, batch);
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) {
        throw error;
      }
      await this.recordRefusal(home, batch, error);
    }
  }

  private async recordRefusal(
    home: LocalHome,
    batch: OutboxEntry[],
    error: ApiError,
  ): Promise<void> {
    const entry = batch.length === 1 ? batch[0] : batch.find(({ id }) => id === error.mutationId);
    if (!entry) {
      batch.forEach(suspect => this.suspectEntries.add(suspect));
      return;
    }
    const refusal = { status: error.status ?? 0, code: error.code };
    await home.edits.setRefusal(entry, refusal);
    this.listener.onRefused(home, refusal);
  }

  private isIsolatedServerError(batch: OutboxEntry[], error: unknown): boolean {
    const isIsolated = batch.length === 1 && batch.every(entry => this.suspectEntries.has(entry));
    return isIsolated && hasErrorStatus(error, 500);
  }

  private countServerError(home: LocalHome, batch: OutboxEntry[], error: unknown): void {
    if (!hasErrorStatus(error, 500)) {
      return;
    }
    const errorCount = (this.serverErrorCounts.get(home.id) ?? 0) + 1;
    this.serverErrorCounts.set(home.id, errorCount);
    if (errorCount >= SERVER_ERRORS_BEFORE_ISOLATION) {
      batch.forEach(suspect => this.suspectEntries.add(suspect));
    }
  }
}
