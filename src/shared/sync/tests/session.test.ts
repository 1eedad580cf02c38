import { createRow } from '@/shared/domain/changes';

import { getUserCacheDirectory } from '../runtime/userRuntime';
import {
  buildRow,
  commitOffline,
  getOutbox,
  listServerRoomNames,
  reconnect,
  startTestDevice,
  TEST_USER_ID,
} from './support';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const creation = createRow('room', 'pantry', { name: 'Pantry' });

describe('a stored session', () => {
  it('opens local data offline', async () => {
    const device = await startTestDevice({ rows: { room: [buildRow('room')] } });
    device.services.connectivity.setOnline(false);

    await device.restart();

    expect(device.reader.listRows('room')).toHaveLength(1);
  });

  it('is renewed when its token is more than a day old', async () => {
    const device = await startTestDevice();
    const previousToken = device.runtime.session.getToken(TEST_USER_ID);
    device.services.clock.setOffset(TWO_DAYS_MS);

    await device.restart();
    await device.engine.syncNow();

    expect(device.runtime.session.getToken(TEST_USER_ID)).not.toBe(previousToken);
  });
});

describe('an expired token', () => {
  async function startWithExpiredToken() {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);
    device.api.accounts.usersByToken.clear();
    await reconnect(device);
    return device;
  }

  it('pauses the outbox', async () => {
    const device = await startWithExpiredToken();
    device.api.requests.length = 0;

    await device.engine.syncNow();

    expect(device.api.requests).toEqual([]);
    expect(getOutbox(device).listPendingEntries()).toHaveLength(1);
  });

  it('lets the outbox resume after sign-in', async () => {
    const device = await startWithExpiredToken();

    await device.signIn();

    expect(listServerRoomNames(device.api)).toEqual(['Pantry']);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const device = await startTestDevice();
    const token = device.runtime.session.getToken(TEST_USER_ID)!;

    await device.runtime.signOut();

    expect(device.api.accounts.usersByToken.has(token)).toBe(false);
  });

  it('revokes the token on reconnection when it happened offline', async () => {
    const device = await startTestDevice();
    const token = device.runtime.session.getToken(TEST_USER_ID)!;
    device.services.connectivity.setOnline(false);
    await device.runtime.signOut();

    device.services.connectivity.setOnline(true);
    await device.runtime.stop();

    expect(device.api.accounts.usersByToken.has(token)).toBe(false);
  });

  it('revokes the token at the next start when it happened offline', async () => {
    const device = await startTestDevice();
    const token = device.runtime.session.getToken(TEST_USER_ID)!;
    device.services.connectivity.setOnline(false);
    await device.runtime.signOut();
    await device.runtime.stop();
    device.services.connectivity.setOnline(true);

    await device.restart();
    await device.runtime.stop();

    expect(device.api.accounts.usersByToken.has(token)).toBe(false);
  });

  it('clears the replica', async () => {
    const device = await startTestDevice();
    const { replica } = device.engine.data.stores;

    await device.runtime.signOut();

    expect(await replica.getAllKeys()).toEqual([]);
  });

  it('removes downloaded files', async () => {
    const device = await startTestDevice();
    const path = `${getUserCacheDirectory(TEST_USER_ID)}/receipt.pdf`;
    await device.services.localFiles.write(path, 'receipt');

    await device.runtime.signOut();

    expect(await device.services.localFiles.exists(path)).toBe(false);
  });

  it('dismisses delivered notifications', async () => {
    const device = await startTestDevice();
    await device.services.notifications.show({
      id: 'alert',
      title: 'Kitchen',
      body: 'Over budget',
    });

    await device.runtime.signOut();

    expect(device.services.notifications.listShown()).toEqual([]);
  });

  it('keeps pending edits for the next sign-in', async () => {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);

    await device.runtime.signOut();
    await device.signIn();
    await reconnect(device);

    expect(listServerRoomNames(device.api)).toEqual(['Pantry']);
  });

  it('erases pending edits on request', async () => {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);

    await device.runtime.signOut({ shouldEraseDeviceData: true });
    await device.signIn();
    await reconnect(device);

    expect(listServerRoomNames(device.api)).toEqual([]);
  });
});

describe('a second account on the same device', () => {
  it('has none of the first account’s homes or edits', async () => {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);
    await device.runtime.signOut();

    await device.signIn('second@example.com');
    await reconnect(device);

    expect(device.engine.data.listHomes()).toEqual([]);
  });

  it('does not lend its token to the first account’s client', async () => {
    const device = await startTestDevice();
    const firstApi = device.runtime.state.getState().userRuntime!.api;

    await device.signIn('second@example.com');

    await expect(firstApi.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});
