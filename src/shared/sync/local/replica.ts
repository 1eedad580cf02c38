import { z } from 'zod';

import { parseJson } from '@/shared/infrastructure/parseJson';
import type { KeyValueStore } from '@/shared/ports';

import type { EntityRow, RowChangeListener } from './records';
import { createSerialQueue, readValues, removeKeys, writeValues } from './storageAccess';
import { buildKey, filterKeys } from './storageKeys';

const cursorSchema = z.object({
  revision: z.number(),
  accessVersion: z.number(),
  /** False until the first download has received its last page. */
  isDownloaded: z.boolean(),
});

export type ReplicaCursor = z.infer<typeof cursorSchema>;

/** A structural check only: validating every field of 10,000 rows would delay the start. */
function isEntityRow(value: unknown): value is EntityRow {
  const candidate = value as Partial<EntityRow> | null | undefined;
  return typeof candidate?.entity === 'string' && typeof candidate.row?.revision === 'number';
}

/** The server's rows of one home. Memory changes only after storage has. */
export class Replica {
  cursor: ReplicaCursor | null = null;
  private readonly rowsById = new Map<string, EntityRow>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly store: KeyValueStore,
    private readonly homeId: string,
    private readonly onChange: RowChangeListener,
  ) {}

  getRow(id: string): EntityRow | undefined {
    return this.rowsById.get(id);
  }

  /** Stays empty, and so is downloaded again, when any stored value is unreadable. */
  async load(storedKeys: string[]): Promise<void> {
    const cursorKey = this.getKey('cursor');
    const rowKeys = filterKeys(storedKeys, 'replica', this.homeId).filter(key => key !== cursorKey);
    const cursor = cursorSchema.safeParse(parseJson(await this.store.getItem(cursorKey)));
    const rows = (await readValues(this.store, rowKeys)).map(parseJson);
    if (cursor.success && rows.every(isEntityRow)) {
      this.cursor = cursor.data;
      this.putRows(rows);
    }
  }

  /** Stores the `rows` that are newer than the stored ones, and then `cursor`. */
  saveRows(rows: readonly EntityRow[], cursor?: ReplicaCursor): Promise<void> {
    return this.enqueue(async () => {
      const newerRows = rows.filter(
        ({ row }) => row.revision > (this.rowsById.get(row.id)?.row.revision ?? -1),
      );
      await writeValues(
        this.store,
        newerRows.map(entityRow => [this.getKey(entityRow.row.id), entityRow]),
      );
      if (cursor && JSON.stringify(cursor) !== JSON.stringify(this.cursor)) {
        await this.store.setItem(this.getKey('cursor'), JSON.stringify(cursor));
        this.cursor = cursor;
      }
      this.putRows(newerRows);
    });
  }

  /**
   * Removes every row that `snapshotRows` does not contain, or contains at an older revision, which
   * happens after the server's database was restored from a backup.
   */
  retainRows(snapshotRows: readonly EntityRow[]): Promise<void> {
    return this.enqueue(async () => {
      const revisionsById = new Map(snapshotRows.map(({ row }) => [row.id, row.revision]));
      const removedIds = [...this.rowsById.values()]
        .filter(({ row }) => row.revision > (revisionsById.get(row.id) ?? -1))
        .map(({ row }) => row.id);
      await removeKeys(
        this.store,
        removedIds.map(id => this.getKey(id)),
      );
      this.removeRows(removedIds);
    });
  }

  clear(): Promise<void> {
    return this.enqueue(async () => {
      // The cursor goes first: rows without a cursor are ignored, but the reverse would lose rows.
      await this.store.removeItem(this.getKey('cursor'));
      this.cursor = null;
      this.removeRows([...this.rowsById.keys()]);
      const storedKeys = await this.store.getAllKeys();
      await removeKeys(this.store, filterKeys(storedKeys, 'replica', this.homeId));
    });
  }

  private getKey(name: string): string {
    return buildKey('replica', this.homeId, name);
  }

  private putRows(rows: readonly EntityRow[]): void {
    rows.forEach(entityRow => this.rowsById.set(entityRow.row.id, entityRow));
    this.onChange(rows.map(({ row }) => row.id));
  }

  private removeRows(ids: string[]): void {
    ids.forEach(id => this.rowsById.delete(id));
    this.onChange(ids);
  }
}
