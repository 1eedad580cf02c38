import type { Change } from '@/shared/domain/changes';

import type { ApiRequest, InMemoryApi } from '../../../../dev/inMemoryApi';
import { TEST_HOME_ID } from '../../../../dev/testing/rows';
import { stopTestDevices, type TestDevice } from '../../../../dev/testing/testDevice';
import type { Outbox } from '../local/outbox';

export { buildRow, TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing/rows';
export { createTestApi, startTestDevice } from '../../../../dev/testing/testDevice';
export { HttpError } from '../../../../dev/inMemoryApi';

afterEach(stopTestDevices);

export function getOutbox(device: TestDevice): Outbox {
  return device.engine.data.getHome(TEST_HOME_ID).edits.outbox;
}

/** Takes the device offline, and commits each list of changes as one mutation. */
export async function commitOffline(device: TestDevice, ...mutations: Change[][]): Promise<void> {
  device.services.connectivity.setOnline(false);
  for (const changes of mutations) {
    await device.commit(changes);
  }
}

export async function reconnect(device: TestDevice): Promise<void> {
  device.services.connectivity.setOnline(true);
  await device.engine.syncNow();
}

export function isPush(request: ApiRequest): boolean {
  return request.method === 'PATCH' && request.path === '/sync';
}

export function listServerRoomNames(api: InMemoryApi): string[] {
  return (api.readRows(TEST_HOME_ID).room ?? []).map(room => room.name);
}
