import { createOrderTimingLookup, readSchedule } from '@/features/schedule';
import type { Home, Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildProjectCreation } from '../application/buildProjectCreation';
import type { ProjectFormValues } from '../domain/projectFormSchema';
import { createDraftRoom, MAX_PROJECT_ROOM_COUNT } from '../domain/roomSelection';

const KITCHEN = buildRow('room', { lengthFt: 12, widthFt: 10, heightFt: 8, openingsSqFt: 40 });
const PANTRY = buildRow('room', { name: 'Pantry', lengthFt: 5, widthFt: 4, heightFt: 8 });
const VALUES: ProjectFormValues = {
  templateKey: 'kitchen',
  name: 'Kitchen remodel',
  startDate: '2026-10-01',
  rooms: [KITCHEN],
};

function createProject(
  values: Partial<ProjectFormValues> = {},
  units: Home['units'] = 'imperial',
): HomeReader {
  const changes = buildProjectCreation('project', { ...VALUES, ...values }, units);
  return createHomeReader({ room: [KITCHEN, PANTRY] }, changes);
}

function findItem(reader: HomeReader, name: string): Item {
  return reader.listRowsBy('item', 'name', name)[0] as Item;
}

it('creates the phases and items of the template', () => {
  const reader = createProject();

  expect([reader.listRows('phase').length, reader.listRows('item').length]).toEqual([13, 42]);
});

it('orders kitchen cabinets by 3 September for a start on 1 October', () => {
  const reader = createProject();
  const schedule = readSchedule(reader, reader.getRow('project', 'project') as Project);

  const timing = createOrderTimingLookup(schedule, '2026-08-01')(findItem(reader, 'Base cabinets'));

  expect(timing).toMatchObject({
    phase: { startDate: '2026-11-01' },
    leadTimeDays: 56,
    orderByDate: '2026-09-03',
  });
});

it('records the planned duration', () => {
  expect(createProject().getRow('project', 'project')?.plannedDurationDays).toBe(69);
});

it.each([
  ['Flooring', 132, 'sq ft'],
  ['Wall paint', 2, 'gal'],
  ['Primer', 1, 'gal'],
  ['Backsplash tile', 33, 'sq ft'],
])('calculates %s as %d %s', (name, quantity, unit) => {
  expect(findItem(createProject(), name)).toMatchObject({ quantity, unit });
});

it.each([
  ['Flooring', 'm²'],
  ['Wall paint', 'L'],
  ['Countertops', 'm²'],
])('measures %s in %s in a metric home', (name, unit) => {
  expect(findItem(createProject({}, 'metric'), name).unit).toBe(unit);
});

it('creates a draft room with the project', () => {
  const room = createDraftRoom('Galley');

  expect(createProject({ rooms: [room] }).getRow('room', room.id)?.name).toBe('Galley');
});

it('links a calculated item to an unmeasured room with quantity 0', () => {
  const room = createDraftRoom('Galley');

  expect(findItem(createProject({ rooms: [room] }), 'Flooring')).toMatchObject({
    roomId: room.id,
    calcKind: 'flooring',
    quantity: 0,
  });
});

describe('with several rooms', () => {
  const reader = createProject({ templateKey: 'multiroom', rooms: [KITCHEN, PANTRY] });

  it('calculates a measured item for each room', () => {
    expect(reader.listRowsBy('item', 'templateItemId', 'multiroom.flooring')).toMatchObject([
      { name: 'Flooring (Kitchen)', roomId: KITCHEN.id, quantity: 132 },
      { name: 'Flooring (Pantry)', roomId: PANTRY.id, quantity: 22 },
    ]);
  });

  it('creates any other item once, without a room', () => {
    expect(reader.listRowsBy('item', 'name', 'Windows')).toMatchObject([{ roomId: null }]);
  });
});

it.each(['kitchen', 'bathroom', 'basement', 'multiroom'] as const)(
  'fits a %s project with the most rooms in one mutation',
  templateKey => {
    const rooms = Array.from({ length: MAX_PROJECT_ROOM_COUNT }, () => createDraftRoom('Room'));

    const changes = buildProjectCreation('project', { ...VALUES, templateKey, rooms }, 'imperial');

    expect(changes.length).toBeLessThanOrEqual(500);
  },
);
