import { createStore } from 'zustand/vanilla';

import { createApiClient, createQueryClient } from '@/shared/api';
import type { ApiClient } from '@/shared/api';
import type { Services, Unsubscribe } from '@/shared/ports';
import { SessionStore, TokenRevocations } from '@/shared/session';
import type { SessionGrant } from '@/shared/session';

import { createSerialQueue } from '../local/storageAccess';
import type { Transport } from './transport';
import { UserRuntime } from './userRuntime';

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
  private readonly revocations: TokenRevocations;
  private unsubscribeFromConnectivity: Unsubscribe | undefined;

  constructor(
    private readonly services: Services,
    private readonly transport: Transport,
  ) {
    const { apiUrl, connectivity } = services;
    this.session = new SessionStore(services);
    const connection = { apiUrl, connectivity, httpAdapter: transport.httpAdapter };
    this.anonymousApi = createApiClient(connection);
    this.revocations = new TokenRevocations(services.secureStorage, token =>
      createApiClient({ ...connection, getToken: () => token }),
    );
  }

  /** Opens the stored session's data, with or without a connection. */
  start(): Promise<void> {
    const started = this.enqueue(async () => {
      await this.session.restore();
      await this.openSessionUser();
    });
    const retryRevocations = (): Promise<void> => this.enqueue(() => this.revokeTokens());
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(retryRevocations);
    void retryRevocations();
    return started;
  }

  stop(): Promise<void> {
    this.unsubscribeFromConnectivity?.();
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
      await this.revokeTokens(this.session.getToken(userRuntime.user.id));
      try {
        await userRuntime.eraseServerData();
        if (shouldEraseDeviceData) {
          await userRuntime.eraseDeviceData();
        }
        await this.services.notifications.replaceScheduled([]);
        await this.services.notifications.dismissShown();
      } finally {
        this.state.setState({ userRuntime: null });
        await this.session.clear();
      }
    });
  }

  /** Revokes `newToken` and each token that an offline sign-out left. Never rejects. */
  private async revokeTokens(newToken?: string | null): Promise<void> {
    try {
      if (newToken) {
        await this.revocations.addToken(newToken);
      }
      await this.revocations.revokeTokens();
    } catch (error) {
      this.services.crashReports.recordError(error as Error);
    }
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
