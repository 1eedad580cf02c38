import { createRow, deleteRow, updateRow } from '@/shared/domain/changes';

import {
  buildRow,
  commitOffline,
  getOutbox,
  listServerRoomNames,
  reconnect,
  startTestDevice,
  TEST_HOME_ID,
  TEST_USER_ID,
} from './support';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const room = buildRow('room', { name: 'Kitchen' });
const rows = { room: [room] };

describe('commit', () => {
  it('shows the edit before it is stored', async () => {
    const device = await startTestDevice({ rows });

    const committed = device.commit([updateRow('room', room.id, { name: 'Galley' })]);

    expect(device.reader.getRow('room', room.id)?.name).toBe('Galley');
    await committed;
  });

  it('reverts the edit when storing fails', async () => {
    const device = await startTestDevice({ rows });
    jest
      .spyOn(device.engine.data.stores.edits, 'setMany')
      .mockRejectedValue(new Error('disk full'));

    await expect(device.commit([deleteRow('room', room.id)])).rejects.toThrow('disk full');

    expect(device.reader.getRow('room', room.id)).toBeDefined();
  });

  it('keeps an offline edit across a restart', async () => {
    const device = await startTestDevice({ rows });
    await commitOffline(device, [updateRow('room', room.id, { name: 'Galley' })]);

    await device.restart();

    expect(device.reader.getRow('room', room.id)?.name).toBe('Galley');
  });

  it('gives omitted fields the server’s defaults', async () => {
    const device = await startTestDevice();

    await commitOffline(device, [
      createRow('item', 'sink', { projectId: 'project', name: 'Sink' }),
    ]);

    expect(device.reader.getRow('item', 'sink')).toMatchObject({
      status: 'to_order',
      vendor: null,
    });
  });

  it('leaves an existing row out of a create and of its Undo', async () => {
    const device = await startTestDevice({ rows });

    const undoChanges = await device.commit([createRow('room', room.id, { name: 'Other' })]);

    expect(undoChanges).toEqual([]);
  });

  it('undoes two changes to one row back to the first value', async () => {
    const device = await startTestDevice({ rows });
    const undoChanges = await device.commit([
      updateRow('room', room.id, { name: 'Galley' }),
      updateRow('room', room.id, { name: 'Scullery' }),
    ]);

    await device.commit(undoChanges);
    await device.engine.syncNow();

    expect(listServerRoomNames(device.api)).toEqual(['Kitchen']);
  });
});

describe('a commit of 1,200 changes', () => {
  const changes = Array.from({ length: 1200 }, (_, index) =>
    createRow('room', `room-${index}`, { name: 'Room' }),
  );

  it('is split into mutations of at most 500', async () => {
    const device = await startTestDevice();

    await commitOffline(device, changes);

    expect(
      getOutbox(device)
        .listEntries()
        .map(entry => entry.changes.length),
    ).toEqual([500, 500, 200]);
  });

  it('has one Undo', async () => {
    const device = await startTestDevice();

    await device.commit(await device.commit(changes));

    expect(device.reader.listRows('room')).toEqual([]);
  });
});

describe('a device whose clock is wrong', () => {
  it('does not block later edits from others when it is a year ahead', async () => {
    const fastDevice = await startTestDevice({ rows });
    const otherDevice = await startTestDevice({ api: fastDevice.api });
    fastDevice.services.clock.setOffset(YEAR_MS);
    otherDevice.services.connectivity.setOnline(false);
    await fastDevice.commit([updateRow('room', room.id, { name: 'Earlier' })]);
    await fastDevice.engine.syncNow();

    await commitOffline(otherDevice, [updateRow('room', room.id, { name: 'Later' })]);
    await reconnect(otherDevice);

    expect(listServerRoomNames(otherDevice.api)).toEqual(['Later']);
  });

  it('keeps the correction from the server across a restart', async () => {
    const device = await startTestDevice();
    device.services.clock.setOffset(-YEAR_MS);
    await device.engine.syncNow();
    device.services.connectivity.setOnline(false);

    await device.restart();

    expect(Math.abs(device.engine.data.clock.now() - Date.now())).toBeLessThan(60_000);
  });
});

describe('a device-only row', () => {
  const creation = createRow('recordEntry', 'paint', { kind: 'paint', name: 'White' });

  async function startWithDeviceOnlyRow() {
    const device = await startTestDevice({ plan: 'free' });
    await device.commit([creation], true);
    await device.commit([updateRow('recordEntry', 'paint', { name: 'Ivory' })]);
    await device.engine.syncNow();
    return device;
  }

  it('is never sent on the free plan, even when edited', async () => {
    const device = await startWithDeviceOnlyRow();

    expect(JSON.stringify(device.api.requests)).not.toContain('recordEntry');
  });

  it('survives a sign-out', async () => {
    const device = await startWithDeviceOnlyRow();

    await device.runtime.signOut();
    await device.signIn();

    expect(device.reader.getRow('recordEntry', 'paint')?.name).toBe('Ivory');
  });

  it('is uploaded with its edits after an upgrade', async () => {
    const device = await startWithDeviceOnlyRow();

    device.api.setPlan(TEST_USER_ID, 'paid');
    await device.engine.syncNow();

    expect(device.api.readRows(TEST_HOME_ID).recordEntry).toMatchObject([{ name: 'Ivory' }]);
  });

  it('is uploaded after its deletion was undone', async () => {
    const device = await startWithDeviceOnlyRow();
    await device.commit(await device.commit([deleteRow('recordEntry', 'paint')]));

    device.api.setPlan(TEST_USER_ID, 'paid');
    await device.engine.syncNow();

    expect(device.api.readRows(TEST_HOME_ID).recordEntry).toHaveLength(1);
  });
});
