import { createRow, updateRow } from '@/shared/domain/changes';

import type { TestDevice } from '../../../../dev/testing/testDevice';
import {
  buildRow,
  commitOffline,
  getOutbox,
  HttpError,
  isPush,
  listServerRoomNames,
  reconnect,
  startTestDevice,
  TEST_HOME_ID,
  TEST_USER_ID,
} from './support';

const INVALID_NAME = 'x'.repeat(201);

function createRooms(names: string[]) {
  return names.map((name, index) => [createRow('room', `room-${index}`, { name })]);
}

describe('one invalid mutation among 500', () => {
  const names = Array.from({ length: 500 }, (_, index) => (index === 250 ? INVALID_NAME : 'Room'));

  it('fails alone', async () => {
    const device = await startTestDevice();
    await commitOffline(device, ...createRooms(names));

    await reconnect(device);

    expect(listServerRoomNames(device.api)).toHaveLength(499);
    expect(getOutbox(device).listEntries()).toMatchObject([
      { changes: [{ id: 'room-250' }], refusal: { status: 422 } },
    ]);
  });
});

describe('a refused project with 30 later edits', () => {
  async function startWithRefusedProject(): Promise<TestDevice> {
    const device = await startTestDevice({
      plan: 'free',
      rows: { project: [buildRow('project')] },
    });
    const project = { name: 'Bath', templateKey: 'bathroom', startDate: '2027-02-01' } as const;
    const laterEdits = Array.from({ length: 15 }, (_, index) => [
      [createRow('item', `item-${index}`, { projectId: 'bath', name: 'Tile' })],
      [updateRow('item', `item-${index}`, { status: 'ordered' })],
    ]).flat();
    await commitOffline(device, [createRow('project', 'bath', project)], ...laterEdits);
    await reconnect(device);
    return device;
  }

  function countOrderedServerItems(device: TestDevice): number {
    const items = device.api.readRows(TEST_HOME_ID).item ?? [];
    return items.filter(item => item.status === 'ordered').length;
  }

  it('is one failure', async () => {
    const device = await startWithRefusedProject();

    const failures = getOutbox(device).listFailures();

    expect(failures.map(failure => failure.dependants.length)).toEqual([30]);
  });

  it('is still one failure after a restart', async () => {
    const device = await startWithRefusedProject();

    await device.restart();

    expect(getOutbox(device).listFailures()).toHaveLength(1);
  });

  it('marks the rows of the held edits as failed', async () => {
    const device = await startWithRefusedProject();

    expect(device.engine.data.getHome(TEST_HOME_ID).getRowSyncState('item-3')).toBe('failed');
  });

  it('does not hold an unrelated edit', async () => {
    const device = await startWithRefusedProject();

    await device.commit([createRow('room', 'pantry', { name: 'Pantry' })]);
    await device.engine.syncNow();

    expect(listServerRoomNames(device.api)).toEqual(['Pantry']);
  });

  it('is applied whole by one Retry', async () => {
    const device = await startWithRefusedProject();
    device.api.capabilityOverrides = { maxOpenProjects: 2 };

    await device.engine.retryFailure(TEST_HOME_ID, getOutbox(device).listFailures()[0]!.cause.id);

    expect(countOrderedServerItems(device)).toBe(15);
  });

  it('is applied by itself after an upgrade', async () => {
    const device = await startWithRefusedProject();

    device.api.setPlan(TEST_USER_ID, 'paid');
    await device.engine.syncNow();

    expect(countOrderedServerItems(device)).toBe(15);
  });

  it('is removed whole by one Discard', async () => {
    const device = await startWithRefusedProject();

    await device.engine.discardFailure(TEST_HOME_ID, getOutbox(device).listFailures()[0]!.cause.id);

    expect(getOutbox(device).listEntries()).toEqual([]);
    expect(device.reader.listRows('item')).toEqual([]);
  });
});

describe('a refusal', () => {
  it('with status 402 emits planLimitReached', async () => {
    const device = await startTestDevice({ plan: 'free' });
    const listener = jest.fn();
    device.engine.events.planLimitReached.subscribe(listener);

    await device.commit([createRow('recordEntry', 'record', { kind: 'paint', name: 'White' })]);
    await device.engine.syncNow();

    expect(listener.mock.calls).toEqual([[{ homeId: TEST_HOME_ID, code: 'records_locked' }]]);
  });

  it('does not hide a later accepted edit of the same field', async () => {
    const room = buildRow('room');
    const device = await startTestDevice({ rows: { room: [room] } });
    await commitOffline(
      device,
      [updateRow('room', room.id, { name: INVALID_NAME })],
      [updateRow('room', room.id, { name: 'Pantry' })],
    );

    await reconnect(device);

    expect(device.reader.getRow('room', room.id)?.name).toBe('Pantry');
  });
});

describe('a failure without a mutation id', () => {
  async function startWithFailingMutation(status: number): Promise<TestDevice> {
    const device = await startTestDevice({
      intercept: (request, send) => {
        if (isPush(request) && JSON.stringify(request.body).includes('Failing')) {
          throw new HttpError(status, 'any_code');
        }
        return send();
      },
    });
    await commitOffline(device, ...createRooms(['First', 'Failing', 'Last']));
    await reconnect(device);
    for (let attempt = 0; attempt < 4; attempt++) {
      await device.engine.syncNow();
    }
    return device;
  }

  it.each([413, 500])('with status %i is isolated from the other mutations', async status => {
    const device = await startWithFailingMutation(status);

    expect(listServerRoomNames(device.api)).toEqual(['First', 'Last']);
  });

  it.each([408, 429, 500, 503])('with status %i leaves the mutation pending', async status => {
    const device = await startWithFailingMutation(status);

    expect(device.engine.data.getHome(TEST_HOME_ID).getRowSyncState('room-1')).toBe('pending');
  });
});
