import { createId } from '@/shared/domain/ids';
import type { CrashReports, KeyValueStore } from '@/shared/ports';

import { Outbox } from './outbox';
import type { OutboxEntry, Refusal, RowChangeListener, StampedChange } from './records';
import {
  createSerialQueue,
  readValues,
  removeKeys,
  splitIntoChunks,
  writeValues,
} from './storageAccess';
import { buildKey, filterKeys } from './storageKeys';
import { outboxEntrySchema, parseStoredEdits, stampedChangeSchema } from './storedEdits';

const MAX_CHANGES_PER_MUTATION = 500;

function listRowIds(entries: readonly OutboxEntry[]): string[] {
  return entries.flatMap(entry => entry.changes.map(change => change.id));
}

/** A restored device-only row has a null `deletedAt`, which the server refuses in a create. */
function removeDeletedAt(create: StampedChange): StampedChange {
  const fields = { ...create.fields };
  const timestamps = { ...create.timestamps };
  delete fields.deletedAt;
  delete timestamps.deletedAt;
  return { ...create, fields, timestamps };
}

/**
 * What only this device has for one home: the outbox and the device-only rows. They share a
 * database, so that an edit to both is one transaction. Writes run in the order of their calls.
 */
export class EditLog {
  readonly outbox = new Outbox();
  /** Each device-only row, as the create that would upload it. */
  readonly deviceOnlyRows = new Map<string, StampedChange>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly store: KeyValueStore,
    private readonly homeId: string,
    private readonly onChange: RowChangeListener,
  ) {}

  async load(storedKeys: string[], crashReports: CrashReports): Promise<void> {
    const [entryTexts, rowTexts] = await Promise.all([
      readValues(this.store, filterKeys(storedKeys, 'outbox', this.homeId)),
      readValues(this.store, filterKeys(storedKeys, 'deviceOnly', this.homeId)),
    ]);
    const entries = parseStoredEdits(entryTexts, outboxEntrySchema, crashReports);
    entries.sort((a, b) => a.sequence - b.sequence).forEach(entry => this.outbox.putEntry(entry));
    const rows = parseStoredEdits(rowTexts, stampedChangeSchema, crashReports);
    rows.forEach(row => this.deviceOnlyRows.set(row.id, row));
    // A row is in both stores when the app was killed between the writes of `queueDeviceOnlyRows`.
    await this.removeDeviceOnlyRows(rows.filter(row => this.outbox.hasRow(row.id)));
    this.onChange([...listRowIds(entries), ...this.deviceOnlyRows.keys()]);
  }

  /** Applies an edit in memory at once, then stores it. Reverts it and rejects if storing fails. */
  async append(
    syncedChanges: StampedChange[],
    deviceOnlyRows: StampedChange[],
    committedAt: number,
  ): Promise<void> {
    const entries = splitIntoChunks(syncedChanges, MAX_CHANGES_PER_MUTATION).map(changes =>
      this.buildEntry(changes, committedAt),
    );
    const previousRows = deviceOnlyRows.flatMap(row => this.deviceOnlyRows.get(row.id) ?? []);
    const rowIds = [...listRowIds(entries), ...deviceOnlyRows.map(row => row.id)];
    const stored = this.enqueue(async () => {
      try {
        await this.writeEdits(entries, deviceOnlyRows);
      } catch (error) {
        entries.forEach(entry => this.outbox.removeEntry(entry));
        deviceOnlyRows.forEach(row => this.deviceOnlyRows.delete(row.id));
        previousRows.forEach(row => this.deviceOnlyRows.set(row.id, row));
        this.onChange(rowIds);
        throw error;
      }
    });
    entries.forEach(entry => this.outbox.putEntry(entry));
    deviceOnlyRows.forEach(row => this.deviceOnlyRows.set(row.id, row));
    this.onChange(rowIds);
    await stored;
  }

  /** The outbox without the entries whose write has not finished; only these may be sent. */
  async listStoredEntries(): Promise<OutboxEntry[]> {
    const entryIds = new Set(this.outbox.listEntries().map(entry => entry.id));
    await this.waitForWrites();
    return this.outbox.listEntries().filter(entry => entryIds.has(entry.id));
  }

  waitForWrites(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  /** Marks `entry` as refused, or as pending again when `refusal` is undefined. */
  setRefusal(entry: OutboxEntry, refusal: Refusal | undefined): Promise<void> {
    return this.enqueue(async () => {
      if (this.outbox.hasEntry(entry.id)) {
        const updatedEntry = { ...entry, refusal };
        await this.writeEdits([updatedEntry], []);
        this.outbox.putEntry(updatedEntry);
        this.onChange([]);
      }
    });
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.enqueue(async () => {
      await removeKeys(
        this.store,
        entries.map(entry => buildKey('outbox', this.homeId, entry.id)),
      );
      entries.forEach(entry => this.outbox.removeEntry(entry));
      this.onChange(listRowIds(entries));
    });
  }

  /** Moves device-only `rows` to the outbox, one mutation each, so that a refusal affects one. */
  async queueDeviceOnlyRows(rows: StampedChange[], committedAt: number): Promise<void> {
    const entries = rows
      .filter(row => !row.fields.deletedAt && !this.outbox.hasRow(row.id))
      .map(row => this.buildEntry([removeDeletedAt(row)], committedAt));
    // From here on, an edit to one of these rows goes to the outbox, behind its create.
    entries.forEach(entry => this.outbox.putEntry(entry));
    await this.enqueue(async () => {
      try {
        await this.writeEdits(entries, []);
      } catch (error) {
        entries.forEach(entry => this.outbox.removeEntry(entry));
        throw error;
      }
    });
    await this.removeDeviceOnlyRows(rows);
  }

  async erase(): Promise<void> {
    await this.removeEntries(this.outbox.listEntries());
    await this.removeDeviceOnlyRows([...this.deviceOnlyRows.values()]);
  }

  private removeDeviceOnlyRows(rows: StampedChange[]): Promise<void> {
    return this.enqueue(async () => {
      await removeKeys(
        this.store,
        rows.map(row => buildKey('deviceOnly', this.homeId, row.id)),
      );
      rows.forEach(row => this.deviceOnlyRows.delete(row.id));
      this.onChange(rows.map(row => row.id));
    });
  }

  private buildEntry(changes: StampedChange[], committedAt: number): OutboxEntry {
    const sequence = this.outbox.allocateSequence();
    return { id: createId(), homeId: this.homeId, sequence, committedAt, changes };
  }

  private writeEdits(entries: OutboxEntry[], rows: StampedChange[]): Promise<void> {
    return writeValues(this.store, [
      ...entries.map(entry => [buildKey('outbox', this.homeId, entry.id), entry] as const),
      ...rows.map(row => [buildKey('deviceOnly', this.homeId, row.id), row] as const),
    ]);
  }
}
