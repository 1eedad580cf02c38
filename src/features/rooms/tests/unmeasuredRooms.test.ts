import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { findUnmeasuredRoom } from '../domain/unmeasuredRooms';

const PROJECT = buildRow('project');
const ROOM = buildRow('room', { lengthFt: null, widthFt: null, heightFt: null });
const PARENT_IDS = { projectId: PROJECT.id, roomId: ROOM.id };
const TILE = buildRow('item', { ...PARENT_IDS, calcKind: 'tile', calcSurface: 'floor' });
const PAINT = buildRow('item', { ...PARENT_IDS, calcKind: 'paint', calcSurface: 'walls' });

function countWaitingItems(room = ROOM, item = [TILE, PAINT]): number | undefined {
  const reader = createHomeReader({ project: [PROJECT], room: [room], item });
  return findUnmeasuredRoom(reader, PROJECT.id)?.itemCount;
}

it('counts every calculated item of a room without dimensions', () => {
  expect(countWaitingItems()).toBe(2);
});

it('counts only wall items when just the height is missing', () => {
  expect(countWaitingItems({ ...ROOM, lengthFt: 12, widthFt: 10 })).toBe(1);
});

it('ignores manual and ordered items', () => {
  const items = [
    { ...TILE, isQuantityManual: true },
    { ...PAINT, status: 'ordered' as const },
  ];

  expect(countWaitingItems(ROOM, items)).toBeUndefined();
});
