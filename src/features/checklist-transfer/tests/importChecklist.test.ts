import type { ChecklistCsvRow } from '@/features/checklist';

import { buildImportChanges, type ImportResolutions } from '../application/buildImportChanges';
import { computeImportPreview, type ImportPreview } from '../domain/importPreview';

const TARGET = {
  phases: [{ id: 'painting', name: 'Drywall & paint' }],
  rooms: [
    { id: 'kitchen', name: 'Kitchen' },
    { id: 'hall', name: 'Hall' },
  ],
  items: [{ name: 'Wall paint', roomId: 'kitchen', quantity: 2 }],
};
const ROW: ChecklistCsvRow = {
  rowNumber: 2,
  name: 'Wall paint',
  category: 'paint',
  quantity: 2,
  unit: 'gal',
  phase: null,
  room: null,
  leadTimeDays: null,
  estCost: 0,
  status: 'to_order',
};
const NO_RESOLUTIONS: ImportResolutions = { phases: new Map(), rooms: new Map() };

function computePreview(...overrides: Partial<ChecklistCsvRow>[]): ImportPreview {
  return computeImportPreview(
    overrides.map(override => ({ ...ROW, ...override })),
    TARGET,
  );
}

describe('computeImportPreview', () => {
  test.each(['drywall and paint', 'Drywall\u00a0& Paint.', 'Ｄrywall & paint'])(
    'matches the phase %j',
    phase => {
      expect(computePreview({ phase }).rows[0]?.phase?.id).toBe('painting');
    },
  );

  test('lists an unknown room once', () => {
    expect(
      computePreview({ room: 'Pantry' }, { room: 'pantry' }, { room: 'Hall' }).unknownRooms,
    ).toMatchObject([{ name: 'Pantry' }]);
  });

  test.each([
    ['the same room', { room: 'kitchen', quantity: 3 }, true],
    ['no room', { name: 'WALL PAINT' }, true],
    ['an unknown room and the same quantity', { room: 'Galley' }, true],
    ['an unknown room and another quantity', { room: 'Galley', quantity: 1 }, false],
    ['another room', { room: 'Hall' }, false],
    ['another name', { name: 'Primer' }, false],
  ])('decides whether a row with %s is a duplicate', (_description, override, expected) => {
    expect(computePreview(override).rows[0]?.isDuplicate).toBe(expected);
  });
});

describe('buildImportChanges', () => {
  test('creates an unknown room once, before its items', () => {
    const [room, ...items] = buildImportChanges(
      'project',
      computePreview({ room: 'Pantry' }, { room: 'pantry' }).rows,
      NO_RESOLUTIONS,
    );
    expect(room).toMatchObject({ entity: 'room', fields: { name: 'Pantry' } });
    expect(items).toMatchObject([
      { fields: { roomId: room?.id } },
      { fields: { roomId: room?.id } },
    ]);
  });

  test('uses the chosen phase and room', () => {
    const { rows } = computePreview({ phase: 'Finishes', room: 'Galley' });
    const resolutions = {
      phases: new Map([['finishes', 'painting']]),
      rooms: new Map([['galley', null]]),
    };
    expect(buildImportChanges('project', rows, resolutions)).toMatchObject([
      { fields: { phaseId: 'painting', roomId: null } },
    ]);
  });
});
