import { partitionOutbox } from './dependencies';
import type { BlockedGroup, OutboxPartition } from './dependencies';
import type { OutboxEntry, StampedChange } from './records';

interface OutboxSummary extends OutboxPartition {
  blockedEntryIds: Set<string>;
}

/** The unacknowledged mutations of one home, in memory and indexed by row. */
export class Outbox {
  private readonly entriesById = new Map<string, OutboxEntry>();
  private readonly changesByRowId = new Map<string, { entryId: string; change: StampedChange }[]>();
  private cachedSummary: OutboxSummary | null = null;
  private lastSequence = 0;

  allocateSequence(): number {
    return ++this.lastSequence;
  }

  listEntries(): OutboxEntry[] {
    return [...this.entriesById.values()];
  }

  hasEntry(entryId: string): boolean {
    return this.entriesById.has(entryId);
  }

  hasRow(rowId: string): boolean {
    return this.changesByRowId.has(rowId);
  }

  listChanges(rowId: string): StampedChange[] {
    return this.changesByRowId.get(rowId)?.map(({ change }) => change) ?? [];
  }

  /** Each refused mutation, with the mutations that are held because of it. */
  listFailures(): BlockedGroup[] {
    return this.getSummary().blockedGroups;
  }

  listPendingEntries(): OutboxEntry[] {
    return this.getSummary().sendableEntries;
  }

  hasFailedChange(rowId: string): boolean {
    const changes = this.changesByRowId.get(rowId) ?? [];
    return changes.some(({ entryId }) => this.getSummary().blockedEntryIds.has(entryId));
  }

  /** Appends `entry`, or replaces the entry with its id, which must have the same changes. */
  putEntry(entry: OutboxEntry): void {
    if (!this.entriesById.has(entry.id)) {
      for (const change of entry.changes) {
        const changes = this.changesByRowId.get(change.id) ?? [];
        this.changesByRowId.set(change.id, [...changes, { entryId: entry.id, change }]);
      }
    }
    this.entriesById.set(entry.id, entry);
    this.lastSequence = Math.max(this.lastSequence, entry.sequence);
    this.cachedSummary = null;
  }

  removeEntry(entry: OutboxEntry): void {
    for (const { id } of entry.changes) {
      const remainingChanges = this.changesByRowId.get(id)?.filter(c => c.entryId !== entry.id);
      if (remainingChanges?.length) {
        this.changesByRowId.set(id, remainingChanges);
      } else {
        this.changesByRowId.delete(id);
      }
    }
    this.entriesById.delete(entry.id);
    this.cachedSummary = null;
  }

  private getSummary(): OutboxSummary {
    if (!this.cachedSummary) {
      const partition = partitionOutbox(this.listEntries(), entry => entry.refusal !== undefined);
      const blockedEntries = partition.blockedGroups.flatMap(listGroupEntries);
      this.cachedSummary = {
        ...partition,
        blockedEntryIds: new Set(blockedEntries.map(entry => entry.id)),
      };
    }
    return this.cachedSummary;
  }
}

export function listGroupEntries(group: BlockedGroup): OutboxEntry[] {
  return [group.cause, ...group.dependants];
}
