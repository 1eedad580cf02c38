import { createRow } from '@/shared/domain/changes';

import { buildKey } from '../local/storageKeys';
import {
  buildRow,
  commitOffline,
  createTestApi,
  getOutbox,
  reconnect,
  startTestDevice,
  TEST_HOME_ID,
  TEST_USER_ID,
} from './support';

const room = buildRow('room', { name: 'Kitchen' });
const rows = { room: [room], project: [buildRow('project', { id: 'project' })] };

describe('a first download', () => {
  async function startWithInterruptedDownload() {
    const api = createTestApi({ rows });
    api.pageSize = 1;
    const network = { isFailing: true };
    const device = await startTestDevice({
      api,
      intercept: (request, send) => {
        if (network.isFailing && request.query.since) throw new Error('connection lost');
        return send();
      },
    });
    return { device, network };
  }

  it('shows nothing until its last page is stored', async () => {
    const { device } = await startWithInterruptedDownload();

    expect(device.reader.listRows('home')).toEqual([]);
  });

  it('resumes from its last page after a restart', async () => {
    const { device, network } = await startWithInterruptedDownload();
    network.isFailing = false;
    device.api.requests.length = 0;

    await device.restart();
    await device.engine.syncNow();

    expect(device.reader.listRows('room')).toHaveLength(1);
    expect(device.api.requests.filter(request => request.query.since === 0)).toEqual([]);
  });

  it('is the only pull that reports isFirstDownload', async () => {
    const { device, network } = await startWithInterruptedDownload();
    const flags: boolean[] = [];
    device.engine.events.homeChanged.subscribe(event => flags.push(event.isFirstDownload));
    network.isFailing = false;

    await device.engine.syncNow();
    await device.engine.syncNow();

    expect(flags).toEqual([true, false]);
  });
});

describe('the replica', () => {
  it('follows a live notice', async () => {
    const device = await startTestDevice({ rows });
    const pulled = new Promise(resolve => device.engine.events.homeChanged.subscribe(resolve));

    device.api.writeRows(TEST_HOME_ID, { room: [{ ...room, name: 'Galley' }] });
    await pulled;

    expect(device.reader.getRow('room', room.id)?.name).toBe('Galley');
  });

  it('never replaces a row with an older revision', async () => {
    const device = await startTestDevice({ rows });

    await device.engine.applyRows(TEST_HOME_ID, { room: [{ ...room, name: 'Old', revision: 1 }] });

    expect(device.reader.getRow('room', room.id)?.name).toBe('Kitchen');
  });

  it('is downloaded again when a stored row is unreadable', async () => {
    const device = await startTestDevice({ rows });
    await device.engine.data.stores.replica.setItem(
      buildKey('replica', TEST_HOME_ID, room.id),
      '{',
    );

    await device.restart();
    await device.engine.syncNow();

    expect(device.reader.getRow('room', room.id)?.name).toBe('Kitchen');
  });

  it('loses the rows that a new role may not read', async () => {
    const device = await startTestDevice({ rows });

    device.api.setRole(TEST_HOME_ID, TEST_USER_ID, 'contractor');
    await device.engine.syncNow();

    expect(device.reader.listRows('project')).toHaveLength(1);
    expect(device.reader.listRows('room')).toEqual([]);
  });

  it('loses a row that a contractor’s next snapshot omits', async () => {
    const task = buildRow('task');
    const device = await startTestDevice({ role: 'contractor', rows: { task: [task] } });

    device.api.writeRows(TEST_HOME_ID, { task: [{ ...task, deletedAt: '2027-01-01T00:00:00Z' }] });
    await device.engine.syncNow();

    expect(device.reader.listRows('task')).toEqual([]);
  });

  it('is deleted from storage when access is revoked', async () => {
    const device = await startTestDevice({ rows });

    device.api.setRole(TEST_HOME_ID, TEST_USER_ID, null);
    await device.engine.syncNow();

    const keys = await device.engine.data.stores.replica.getAllKeys();
    expect(keys.filter(key => key.includes(TEST_HOME_ID))).toEqual([]);
  });
});

describe('the outbox', () => {
  const creation = createRow('room', 'pantry', { name: 'Pantry' });

  it('keeps an edit to a revoked home as a failure', async () => {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);

    device.api.setRole(TEST_HOME_ID, TEST_USER_ID, null);
    await reconnect(device);

    expect(getOutbox(device).listEntries()).toMatchObject([
      { refusal: { code: 'home_not_found' } },
    ]);
  });

  it('keeps its other entries when one is unreadable', async () => {
    const device = await startTestDevice();
    await commitOffline(device, [creation]);
    await device.engine.data.stores.edits.setItem(buildKey('outbox', TEST_HOME_ID, 'broken'), '{');

    await device.restart();

    expect(device.reader.getRow('room', 'pantry')).toBeDefined();
  });
});
