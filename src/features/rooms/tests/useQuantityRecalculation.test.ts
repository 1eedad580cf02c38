import { act } from '@testing-library/react-native';

import { updateRow, type Change } from '@/shared/domain/changes';
import type { Item, Project } from '@/shared/domain/entities';

import { buildRow, renderHookWithHome, startTestDevice } from '../../../../dev/testing';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { buildRecalculation } from '../application/buildRecalculation';
import type { RoomDimensions } from '../domain/roomAreas';
import { useQuantityRecalculation } from '../hooks/useQuantityRecalculation';

const ROOM = buildRow('room', { lengthFt: 12, widthFt: 10 });
const PROJECT = buildRow('project', {});
const FLOORING = buildRow('item', {
  projectId: PROJECT.id,
  roomId: ROOM.id,
  calcKind: 'flooring',
  quantity: 132,
  unit: 'sq ft',
});

async function startDevice(item: Item = FLOORING, project: Project = PROJECT): Promise<TestDevice> {
  const rows = { room: [ROOM], project: [project], item: [item] };
  return (await renderHookWithHome(useQuantityRecalculation, { rows })).device;
}

function buildRoomEdit(dimensions: Partial<RoomDimensions>): Change[] {
  return [
    updateRow('room', ROOM.id, dimensions),
    ...buildRecalculation({ ...ROOM, ...dimensions }, [FLOORING], 'imperial'),
  ];
}

function getQuantity(device: TestDevice): number | undefined {
  return device.reader.getRow('item', FLOORING.id)?.quantity;
}

async function commitAndSync(device: TestDevice, changes: Change[]): Promise<void> {
  await act(async () => {
    await device.commit(changes);
    await device.engine.syncNow();
  });
}

test('both devices get the quantity of the merged room after offline edits', async () => {
  const device = await startDevice();
  const otherDevice = await startTestDevice({ api: device.api });
  await act(async () => {
    device.services.connectivity.setOnline(false);
    await device.commit(buildRoomEdit({ lengthFt: 15 }));
  });
  await commitAndSync(otherDevice, buildRoomEdit({ widthFt: 20 }));

  await act(async () => {
    device.services.connectivity.setOnline(true);
    await device.engine.syncNow();
    await device.engine.syncNow();
    await otherDevice.engine.syncNow();
  });

  expect([getQuantity(device), getQuantity(otherDevice)]).toEqual([330, 330]);
});

test('an item that returns to to_order follows its room again', async () => {
  const device = await startDevice({ ...FLOORING, status: 'ordered', quantity: 100 });

  await commitAndSync(device, [updateRow('item', FLOORING.id, { status: 'to_order' })]);

  expect(getQuantity(device)).toBe(132);
});

test.each<[string, Item, Project]>([
  ['a manual item', { ...FLOORING, isQuantityManual: true }, PROJECT],
  ['an ordered item', { ...FLOORING, status: 'ordered' }, PROJECT],
  ['an item of a completed project', FLOORING, { ...PROJECT, status: 'completed' }],
])('%s keeps its quantity', async (_description, item, project) => {
  const device = await startDevice(item, project);

  await commitAndSync(device, [updateRow('room', ROOM.id, { lengthFt: 15 })]);

  expect(getQuantity(device)).toBe(132);
});
