import type { Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

import { EditLog } from './editLog';
import { mergeChange } from './mergeChange';
import type { Author } from './mergeChange';
import type { EntityRow, RowSyncState, StampedChange } from './records';
import { Replica } from './replica';
import { RowIndex } from './rowIndex';
import { stampChanges } from './stampChanges';
import type { UserStores } from './userStores';

export const EMPTY_READER: HomeReader = new RowIndex();

/** One home on this device: its replica, with the unacknowledged edits applied on top. */
export class LocalHome {
  readonly id: string;
  readonly replica: Replica;
  readonly edits: EditLog;
  private readonly index = new RowIndex();
  private cachedReader: HomeReader | null = null;

  constructor(
    stores: UserStores,
    private readonly author: Author,
    private readonly onChange: () => void,
  ) {
    this.id = author.homeId;
    this.replica = new Replica(stores.replica, this.id, ids => this.refreshRows(ids));
    this.edits = new EditLog(stores.edits, this.id, ids => this.refreshRows(ids));
  }

  get isDownloaded(): boolean {
    return this.replica.cursor?.isDownloaded ?? false;
  }

  /**
   * Always reads the current rows, and is empty until the first download is complete. It is a new
   * object after each change, so that it can be a dependency of a memoized value.
   */
  get reader(): HomeReader {
    if (!this.isDownloaded) {
      return EMPTY_READER;
    }
    const { getRow, listRows, listRowsBy } = this.index;
    this.cachedReader ??= { getRow, listRows, listRowsBy };
    return this.cachedReader;
  }

  /** Unlike `reader`, this also finds a deleted or hidden row. */
  findStoredRow(id: string): EntityRow | undefined {
    return this.index.findStoredRow(id);
  }

  getRowSyncState(id: string): RowSyncState {
    const { outbox, deviceOnlyRows } = this.edits;
    if (outbox.hasRow(id)) {
      return outbox.hasFailedChange(id) ? 'failed' : 'pending';
    }
    return deviceOnlyRows.has(id) ? 'deviceOnly' : 'synced';
  }

  /**
   * Applies `changes` at once and resolves, once they are stored, to the changes that revert them.
   * `isDeviceOnly` decides where created rows go; an update goes to the store that holds its row.
   */
  async commit(changes: readonly Change[], now: number, isDeviceOnly = false): Promise<Change[]> {
    const edit = stampChanges(changes, id => this.findStoredRow(id), this.author, now);
    const syncedChanges: StampedChange[] = [];
    const deviceOnlyRows = new Map<string, StampedChange>();
    for (const change of edit.changes) {
      const row = deviceOnlyRows.get(change.id) ?? this.findDeviceOnlyRow(change.id);
      if (row) {
        deviceOnlyRows.set(row.id, {
          ...row,
          fields: { ...row.fields, ...change.fields },
          timestamps: { ...row.timestamps, ...change.timestamps },
        });
      } else if (isDeviceOnly && change.operation === 'create') {
        deviceOnlyRows.set(change.id, change);
      } else {
        syncedChanges.push(change);
      }
    }
    await this.edits.append(syncedChanges, [...deviceOnlyRows.values()], now);
    return edit.undoChanges;
  }

  private findDeviceOnlyRow(id: string): StampedChange | undefined {
    const isSynced = this.edits.outbox.hasRow(id) || this.replica.getRow(id) !== undefined;
    return isSynced ? undefined : this.edits.deviceOnlyRows.get(id);
  }

  private computeRow(id: string): EntityRow | undefined {
    const deviceOnlyRow = this.edits.deviceOnlyRows.get(id);
    const serverRow = this.replica.getRow(id);
    const baseRow = deviceOnlyRow ? mergeChange(serverRow, deviceOnlyRow, this.author) : serverRow;
    return this.edits.outbox
      .listChanges(id)
      .reduce((row, change) => mergeChange(row, change, this.author), baseRow);
  }

  private refreshRows(ids: readonly string[]): void {
    ids.forEach(id => this.index.setRow(id, this.computeRow(id)));
    if (ids.length > 0) {
      this.cachedReader = null;
    }
    this.onChange();
  }
}
