import { createApiClient } from '@/shared/api';
import type { Clock, DeviceStorage, KeyValueStore } from '@/shared/ports';

import { createFakeServices } from '../../../../dev/fakeServices';
import { createInMemoryTransport, type InMemoryApi } from '../../../../dev/inMemoryApi';
import { TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing/rows';
import { TEST_EMAIL } from '../../../../dev/testing/testDevice';
import { SyncEngine } from '../engine/syncEngine';
import type { LocalHome } from '../local/localHome';

export const NETWORK_FAULTS = ['dropRequest', 'loseResponse', 'duplicate', 'none'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

interface AppProcess {
  /** The process is killed in place of the write that finds this at zero. */
  remainingWriteCount: number;
  isKilled: boolean;
}

function wrapStorage(storage: DeviceStorage, appProcess: AppProcess): DeviceStorage {
  function guardWrite<Arguments extends unknown[]>(write: (...values: Arguments) => Promise<void>) {
    return async (...values: Arguments): Promise<void> => {
      appProcess.isKilled ||= appProcess.remainingWriteCount-- <= 0;
      if (appProcess.isKilled) throw new Error('the process was killed');
      await write(...values);
    };
  }
  return {
    open(name): KeyValueStore {
      const store = storage.open(name);
      return {
        ...store,
        setItem: guardWrite(store.setItem),
        setMany: guardWrite(store.setMany),
        removeItem: guardWrite(store.removeItem),
        removeMany: guardWrite(store.removeMany),
      };
    },
  };
}

/** A sync engine whose clock, network and process can be made to fail. Its storage persists. */
export class SimulatedDevice {
  engine!: SyncEngine;
  appProcess!: AppProcess;
  clockErrorMs = 0;
  isOnline = true;
  /** One fault for each of the next requests. */
  networkFaults: NetworkFault[] = [];
  private readonly services = createFakeServices();

  constructor(
    private readonly api: InMemoryApi,
    private readonly serverClock: Clock,
  ) {}

  get home(): LocalHome {
    return this.engine.data.getHome(TEST_HOME_ID);
  }

  /** Kills the running process, if any, and starts another from storage. */
  async restart(): Promise<void> {
    if (this.appProcess) {
      this.appProcess.isKilled = true;
      await this.engine.stop();
    }
    const appProcess = { remainingWriteCount: Infinity, isKilled: false };
    const { token } = this.api.accounts.createSession(TEST_EMAIL);
    const { httpAdapter } = createInMemoryTransport(this.api, (_request, send) => {
      const fault = appProcess.isKilled ? 'dropRequest' : this.networkFaults.shift();
      if (fault === 'dropRequest') throw new Error('the request was dropped');
      if (fault === 'duplicate') send();
      const response = send();
      if (fault === 'loseResponse') throw new Error('the response was lost');
      return response;
    });
    this.appProcess = appProcess;
    this.engine = new SyncEngine({
      userId: TEST_USER_ID,
      api: createApiClient({ ...this.services, httpAdapter, getToken: () => token }),
      services: {
        ...this.services,
        storage: wrapStorage(this.services.storage, appProcess),
        clock: { now: () => this.serverClock.now() + this.clockErrorMs },
      },
      canConnect: () => this.isOnline && !appProcess.isKilled,
    });
    await this.engine.load();
  }
}
