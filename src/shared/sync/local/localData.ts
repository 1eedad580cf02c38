import { z } from 'zod';

import type { HomeListing } from '@/shared/domain/entities';
import { createEmitter } from '@/shared/infrastructure/emitter';
import type { Services } from '@/shared/ports';

import { CorrectedClock } from './correctedClock';
import { LocalHome } from './localHome';
import { removeKeys } from './storageAccess';
import { getHomeIdOfKey, isKeyOfStore } from './storageKeys';
import { StoredValue } from './storedValue';
import { openUserStores, type UserStores } from './userStores';

const listingsSchema = z
  .array(z.custom<HomeListing>(value => z.object({ id: z.string() }).safeParse(value).success))
  .nullable();

/** Everything that one user's sync keeps on this device. */
export class LocalData {
  /** Emits after any change to a row, an outbox, the home list or the selected home. */
  readonly changes = createEmitter<void>();
  readonly stores: UserStores;
  readonly clock: CorrectedClock;
  /** When everything was last sent and received, on the device's clock. */
  readonly lastSyncedAt: StoredValue<number | null>;
  private readonly storedListings: StoredValue<HomeListing[] | null>;
  private readonly selectedHomeId: StoredValue<string | null>;
  private readonly homesById = new Map<string, LocalHome>();

  constructor(
    private readonly userId: string,
    private readonly services: Pick<Services, 'storage' | 'clock' | 'crashReports'>,
  ) {
    this.stores = openUserStores(services.storage, userId);
    const { replica, edits } = this.stores;
    this.clock = new CorrectedClock(services.clock, replica);
    this.lastSyncedAt = new StoredValue(replica, 'lastSyncedAt.v1', z.number().nullable(), null);
    this.storedListings = new StoredValue(replica, 'homes.v1', listingsSchema, null);
    this.selectedHomeId = new StoredValue(edits, 'selectedHomeId.v1', z.string().nullable(), null);
  }

  /** The last answer of `GET /homes`, or null before the first one. */
  get listings(): readonly HomeListing[] | null {
    return this.storedListings.value;
  }

  /** The selected home; without one, the first that the user lives in, or else works in. */
  get activeHomeId(): string | null {
    const listings = this.listings ?? [];
    const listing =
      listings.find(({ id }) => id === this.selectedHomeId.value) ??
      listings.find(({ role }) => role !== 'contractor') ??
      listings[0];
    return listing?.id ?? null;
  }

  /** Rejects only when the edits cannot be read: the replica can be downloaded again. */
  async load(): Promise<void> {
    const editKeys = await this.stores.edits.getAllKeys();
    await this.selectedHomeId.load();
    await this.loadReplicas().catch((error: Error) =>
      this.services.crashReports.recordError(error),
    );
    const homeIds = new Set(editKeys.flatMap(key => getHomeIdOfKey(key) ?? []));
    for (const homeId of homeIds) {
      await this.getHome(homeId).edits.load(editKeys, this.services.crashReports);
    }
  }

  getHome(homeId: string): LocalHome {
    let home = this.homesById.get(homeId);
    if (!home) {
      home = new LocalHome(this.stores, { userId: this.userId, homeId }, () => this.changes.emit());
      this.homesById.set(homeId, home);
    }
    return home;
  }

  /** Includes a home that is no longer listed, since its outbox stays until the user discards it. */
  listHomes(): LocalHome[] {
    return [...this.homesById.values()];
  }

  findListing(homeId: string): HomeListing | undefined {
    return this.listings?.find(({ id }) => id === homeId);
  }

  selectHome(homeId: string): Promise<void> {
    const saved = this.selectedHomeId.save(homeId);
    this.changes.emit();
    return saved;
  }

  /** Deletes the replica of each home that is no longer listed or whose access has changed. */
  async saveListings(listings: HomeListing[]): Promise<void> {
    for (const { id, replica } of this.listHomes()) {
      const listing = listings.find(candidate => candidate.id === id);
      if (replica.cursor && replica.cursor.accessVersion !== listing?.accessVersion) {
        await replica.clear();
      }
    }
    if (JSON.stringify(listings) !== JSON.stringify(this.listings)) {
      await this.storedListings.save(listings);
      this.changes.emit();
    }
  }

  async waitForWrites(): Promise<void> {
    await Promise.all(this.listHomes().map(home => home.edits.waitForWrites()));
  }

  private async loadReplicas(): Promise<void> {
    const { replica } = this.stores;
    await Promise.all([this.storedListings.load(), this.clock.load(), this.lastSyncedAt.load()]);
    const keys = await replica.getAllKeys();
    for (const { id } of this.listings ?? []) {
      await this.getHome(id).replica.load(keys);
    }
    // Left by an earlier replica version, or by a kill while a removed home was being deleted.
    const obsoleteKeys = keys.filter(key => {
      const homeId = getHomeIdOfKey(key);
      return homeId !== undefined && !(isKeyOfStore(key, 'replica') && this.homesById.has(homeId));
    });
    await removeKeys(replica, obsoleteKeys);
  }
}
