import { createStore } from 'zustand/vanilla';

import { createApiClient, createQueryClient } from '@/shared/api';
import type { ApiClient } from '@/shared/api';
import type { Services } from '@/shared/ports';
import { SessionStore } from '@/shared/session';
import type { SessionGrant } from '@/shared/session';

import { createSerialQueue } from '../local/storageAccess';
import type { Transport } from './transport';
import { UserRuntime } from './userRuntime';

/** Sign-out waits this long for the server to revoke the token, then continues without it. */
const REVOCATION_TIMEOUT_MS = 3000;

export interface AppRuntimeState {
  isLoading: boolean;
  userRuntime: UserRuntime | null;
}

export interface SignOutOptions {
  /** Also removes unsent edits, device-only rows and files, which are otherwise kept. */
  shouldEraseDeviceData?: boolean;
}

/** Opens and closes users' data as they sign in and out, one transition at a time. */
export class AppRuntime {
  readonly state = createStore<AppRuntimeState>(() => ({ isLoading: true, userRuntime: null }));
  readonly session: SessionStore;
  /** Sends no token. */
  readonly anonymousApi: ApiClient;
  readonly anonymousQueryClient = createQueryClient();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly services: Services,
    private readonly transport: Transport,
  ) {
    const { apiUrl, connectivity } = services;
    this.session = new SessionStore(services);
    this.anonymousApi = createApiClient({
      apiUrl,
      connectivity,
      httpAdapter: transport.httpAdapter,
    });
  }

  /** Opens the stored session's data, with or without a connection. */
  start(): Promise<void> {
    return this.enqueue(async () => {
      await this.session.restore();
      await this.openSessionUser();
    });
  }

  stop(): Promise<void> {
    return this.enqueue(async () => this.state.getState().userRuntime?.stop());
  }

  /** For the user whose session expired, this resumes sync and leaves their data open. */
  signIn(grant: SessionGrant): Promise<void> {
    return this.enqueue(async () => {
      const { userRuntime } = this.state.getState();
      if (userRuntime?.user.id === grant.user.id) {
        await this.session.save(grant);
        return;
      }
      await userRuntime?.stop();
      await userRuntime?.eraseServerData();
      await this.session.save(grant);
      await this.openSessionUser();
    });
  }

  signOut({ shouldEraseDeviceData = false }: SignOutOptions = {}): Promise<void> {
    return this.enqueue(async () => {
      const { userRuntime } = this.state.getState();
      if (!userRuntime) {
        return;
      }
      await userRuntime.stop();
      // Offline, the token cannot be revoked; it is removed from the device and expires unused.
      await userRuntime.api
        .post('/auth/sign-out', { timeout: REVOCATION_TIMEOUT_MS })
        .catch(() => undefined);
      try {
        await userRuntime.eraseServerData();
        if (shouldEraseDeviceData) {
          await userRuntime.eraseDeviceData();
        }
        await this.services.notifications.replaceScheduled([]);
      } finally {
        await this.session.clear();
        this.state.setState({ userRuntime: null });
      }
    });
  }

  private async openSessionUser(): Promise<void> {
    const user = this.session.state.getState().session?.user;
    const userRuntime = user
      ? new UserRuntime(user, this.services, this.session, this.transport)
      : null;
    await userRuntime?.start();
    this.state.setState({ isLoading: false, userRuntime });
  }
}
