import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { groupEntriesByRoom } from '../domain/roomGroups';

const BATH = buildRow('room', { name: 'Bath' });
const KITCHEN = buildRow('room', { name: 'Kitchen' });

function listRoomNames(rows: EntityRows): (string | undefined)[] {
  const reader = createHomeReader({ room: [BATH, KITCHEN], ...rows });
  return groupEntriesByRoom(reader).map(({ room }) => room?.name);
}

it('puts the most recent work first, and entries without a room last', () => {
  const recordEntry = [
    buildRow('recordEntry', { date: '2027-01-01' }),
    buildRow('recordEntry', { roomId: BATH.id, date: '2020-01-01' }),
    buildRow('recordEntry', { roomId: KITCHEN.id, date: '2026-01-01' }),
  ];

  expect(listRoomNames({ recordEntry })).toEqual(['Kitchen', 'Bath', undefined]);
});

it('lists a professional in each room of their project', () => {
  const project = buildRow('project', { roomIds: [BATH.id, KITCHEN.id] });
  const entry = buildRow('recordEntry', { kind: 'professional', projectId: project.id });

  expect(listRoomNames({ project: [project], recordEntry: [entry] })).toEqual(['Bath', 'Kitchen']);
});

it('keeps an entry whose room was deleted', () => {
  const recordEntry = [buildRow('recordEntry', { roomId: 'deleted-room' })];

  expect(listRoomNames({ recordEntry })).toEqual([undefined]);
});
