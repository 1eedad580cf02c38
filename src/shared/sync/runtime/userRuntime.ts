import { createApiClient, createStoredQueryCache } from '@/shared/api';
import type { ApiClient, StoredQueryCache } from '@/shared/api';
import type { Services, Unsubscribe } from '@/shared/ports';
import type { SessionStore, SessionUser } from '@/shared/session';

import { LiveUpdates } from '../engine/liveUpdates';
import type { LiveNotice } from '../engine/liveUpdates';
import { SyncEngine } from '../engine/syncEngine';
import type { Transport } from './transport';

/** Connects one signed-in user's engine, socket and query cache to the device's events. */
export class UserRuntime {
  readonly api: ApiClient;
  readonly engine: SyncEngine;
  readonly queryCache: StoredQueryCache;
  private readonly liveUpdates: LiveUpdates;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    readonly user: SessionUser,
    private readonly services: Services,
    private readonly session: SessionStore,
    transport: Transport,
  ) {
    const connection = {
      ...transport,
      apiUrl: services.apiUrl,
      getToken: () => session.getToken(user.id),
      onTokenRejected: (token: string) => session.markTokenRejected(token),
    };
    this.api = createApiClient({ ...connection, connectivity: services.connectivity });
    this.engine = new SyncEngine({
      userId: user.id,
      api: this.api,
      services,
      canConnect: () => this.canConnect(),
    });
    this.liveUpdates = new LiveUpdates({
      ...connection,
      onNotice: notice => this.handleNotice(notice),
    });
    this.queryCache = createStoredQueryCache(this.engine.data.stores.replica);
  }

  /** Resolves when the stored data is readable, without waiting for the network. */
  async start(): Promise<void> {
    await Promise.all([this.engine.load(), this.queryCache.restore()]);
    const { connectivity, lifecycle, push } = this.services;
    const updateConnection = (): void => this.updateConnection();
    this.subscriptions = [
      this.queryCache.startSaving(),
      connectivity.subscribe(updateConnection),
      lifecycle.subscribe(updateConnection),
      push.onMessage(() => this.refresh()),
      this.session.state.subscribe((state, previousState) => {
        if (state.isExpired !== previousState.isExpired) {
          updateConnection();
        }
      }),
    ];
    updateConnection();
  }

  async stop(): Promise<void> {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.liveUpdates.setEnabled(false);
    await this.engine.stop();
  }

  /** Removes what the server also has. Call `stop` first. */
  async eraseServerData(): Promise<void> {
    await this.queryCache.erase();
    await this.engine.data.stores.replica.clear();
    await this.services.localFiles.remove(getUserCacheDirectory(this.user.id));
  }

  /** Removes what only this device has. Call `stop` first. */
  async eraseDeviceData(): Promise<void> {
    await this.engine.data.stores.edits.clear();
    await this.engine.data.stores.features.clear();
    await this.services.localFiles.remove(getUserDirectory(this.user.id));
  }

  private canConnect(): boolean {
    return this.services.connectivity.isOnline() && !this.session.state.getState().isExpired;
  }

  private updateConnection(): void {
    const isActive = this.canConnect() && this.services.lifecycle.isInForeground();
    this.liveUpdates.setEnabled(isActive);
    if (isActive) {
      // A failed renewal is repeated on the next foreground or reconnection.
      this.session.renewIfDue(this.api).catch(() => undefined);
      this.refresh();
    } else {
      // On the way to the background, this sends what is left before the system suspends the app.
      this.engine.syncNow();
    }
  }

  private refresh(): void {
    this.engine.syncNow();
    this.queryCache.client.invalidateQueries();
  }

  private handleNotice(notice: LiveNotice): void {
    switch (notice.type) {
      case 'home':
        this.engine.notifyHomeChanged(notice.homeId, notice.revision);
        break;
      case 'mailbox':
        this.queryCache.client.invalidateQueries({ queryKey: ['mailbox'] });
        break;
      default:
        // `ready` follows a gap in notices, and `homes` a change of members or plans.
        this.refresh();
    }
  }
}

/** The `localFiles` directory for a user's files. It is erased with their unsent edits. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** The `localFiles` directory for copies of what the server has. It is erased on sign-out. */
export function getUserCacheDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/cache`;
}
