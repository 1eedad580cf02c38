import type { Change } from '@/shared/domain/changes';
import type { Capabilities, EntityRows, Home, Plan, Role } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { SyncEngine } from '@/shared/sync';
import { AppRuntime } from '@/shared/sync/runtime/appRuntime';

import { createFakeServices, type FakeServices } from '../fakeServices';
import { createInMemoryTransport, InMemoryApi, type RequestInterceptor } from '../inMemoryApi';
import { buildRow, TEST_HOME_ID, TEST_USER_ID } from './rows';

export const TEST_EMAIL = 'owner@example.com';

export interface TestHomeOptions {
  rows?: EntityRows;
  /** Null leaves the user without a home. */
  home?: Partial<Pick<Home, 'name' | 'units' | 'currency'>> | null;
  /** Defaults to `paid`. */
  plan?: Plan;
  role?: Role;
  capabilities?: Partial<Capabilities>;
}

export interface TestDeviceOptions extends TestHomeOptions {
  /** An API to share with another device. With it, the home options are ignored. */
  api?: InMemoryApi;
  services?: FakeServices;
  intercept?: RequestInterceptor;
  isSignedOut?: boolean;
}

/** An API with the test user, and their home seeded with `rows`. */
export function createTestApi(options: TestHomeOptions = {}): InMemoryApi {
  const api = new InMemoryApi();
  api.accounts.createSession(TEST_EMAIL, TEST_USER_ID);
  api.setPlan(TEST_USER_ID, options.plan ?? 'paid');
  api.capabilityOverrides = options.capabilities ?? {};
  if (options.home !== null) {
    const { id, name, units, currency } = buildRow('home', options.home);
    api.createHome(TEST_USER_ID, { id, name, units, currency });
    api.setRole(id, TEST_USER_ID, options.role ?? 'owner');
    api.writeRows(id, options.rows ?? {});
  }
  return api;
}

const runningDevices = new Set<TestDevice>();

/** The app's real runtime on fake services and the in-memory API. */
export class TestDevice {
  readonly api: InMemoryApi;
  readonly services: FakeServices;
  runtime: AppRuntime;

  constructor(private readonly options: TestDeviceOptions) {
    this.api = options.api ?? createTestApi(options);
    this.services = options.services ?? createFakeServices();
    this.runtime = this.createRuntime();
    runningDevices.add(this);
  }

  get engine(): SyncEngine {
    const { userRuntime } = this.runtime.state.getState();
    if (!userRuntime) {
      throw new Error('TestDevice.engine requires a signed-in user');
    }
    return userRuntime.engine;
  }

  /** The test home's current rows, with unsent edits applied. */
  get reader(): HomeReader {
    return this.engine.data.getHome(TEST_HOME_ID).reader;
  }

  commit(changes: readonly Change[], isDeviceOnly = false): Promise<Change[]> {
    return this.engine.commit(TEST_HOME_ID, changes, isDeviceOnly);
  }

  /** Resolves once the user's homes are downloaded, if the device is online. */
  async signIn(email = TEST_EMAIL): Promise<void> {
    await this.runtime.signIn(this.api.accounts.createSession(email));
    await this.engine.syncNow();
  }

  /** Starts the app again from what is in storage. */
  async restart(): Promise<void> {
    await this.runtime.stop();
    this.runtime = this.createRuntime();
    await this.runtime.start();
  }

  private createRuntime(): AppRuntime {
    return new AppRuntime(this.services, createInMemoryTransport(this.api, this.options.intercept));
  }
}

export async function startTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const device = new TestDevice(options);
  await device.runtime.start();
  if (!options.isSignedOut) {
    await device.signIn();
  }
  return device;
}

export async function stopTestDevices(): Promise<void> {
  await Promise.all([...runningDevices].map(device => device.runtime.stop()));
  runningDevices.clear();
}
