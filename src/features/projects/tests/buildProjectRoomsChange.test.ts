import type { Room } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildProjectRoomsChange } from '../application/buildProjectRoomsChange';

const KITCHEN = buildRow('room');
const PANTRY = buildRow('room', { name: 'Pantry', lengthFt: 5, widthFt: 4 });
const FLOORING = buildRow('item', {
  name: 'Flooring',
  templateItemId: 'kitchen.flooring',
  roomId: KITCHEN.id,
  phaseId: 'flooring',
});

function changeRooms(previousRooms: Room[], rooms: Room[]): readonly unknown[] {
  const project = buildRow('project', {
    id: 'project',
    roomIds: previousRooms.map(({ id }) => id),
  });
  const changes = buildProjectRoomsChange(project, [FLOORING], rooms, 'imperial');
  return createHomeReader({ project: [project], item: [FLOORING] }, changes).listRows('item');
}

it('copies the remaining per-room items for an added room', () => {
  expect(changeRooms([KITCHEN], [KITCHEN, PANTRY])).toMatchObject([
    { name: 'Flooring' },
    { name: 'Flooring (Pantry)', roomId: PANTRY.id, phaseId: 'flooring', quantity: 22 },
  ]);
});

it('keeps the items of a removed room', () => {
  expect(changeRooms([KITCHEN, PANTRY], [PANTRY])).toEqual([FLOORING]);
});

it('creates no second copy for a room that is added again', () => {
  expect(changeRooms([PANTRY], [PANTRY, KITCHEN])).toEqual([FLOORING]);
});
