import type { Item } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import {
  buildCalculatedItemCreation,
  buildCalculatorUpdate,
  type Calculation,
} from '../application/buildCalculatorChanges';
import { buildRecalculation } from '../application/buildRecalculation';
import { getDefaultCalculatorInputs } from '../domain/itemQuantity';

const ROOM = { lengthFt: 12, widthFt: 10, heightFt: 8, openingsSqFt: 40 };
const LONGER_ROOM = { ...ROOM, lengthFt: 15 };
const CALCULATION: Calculation = {
  roomId: 'room',
  inputs: { ...getDefaultCalculatorInputs('flooring'), boxCoverageSqFt: 20 },
  result: { quantity: 7, unit: 'boxes' },
};

function buildFlooring(fields: Partial<Item> = {}): Item {
  return buildRow('item', {
    ...getDefaultCalculatorInputs('flooring'),
    quantity: 132,
    unit: 'sq ft',
    ...fields,
  });
}

describe('buildRecalculation', () => {
  test('rewrites a calculated quantity', () => {
    expect(buildRecalculation(LONGER_ROOM, [buildFlooring()], 'imperial')).toMatchObject([
      { fields: { quantity: 165, unit: 'sq ft' } },
    ]);
  });

  test('converts a calculated quantity to other units', () => {
    expect(buildRecalculation(ROOM, [buildFlooring()], 'metric')).toMatchObject([
      { fields: { quantity: 12.26, unit: 'm²' } },
    ]);
  });

  test.each<Partial<Item>>([{ isQuantityManual: true }, { status: 'ordered' }, { quantity: 165 }])(
    'leaves an item with %j',
    fields => {
      expect(buildRecalculation(LONGER_ROOM, [buildFlooring(fields)], 'imperial')).toEqual([]);
    },
  );

  test('keeps the quantity when a measurement is cleared', () => {
    expect(buildRecalculation({ ...ROOM, widthFt: null }, [buildFlooring()], 'imperial')).toEqual(
      [],
    );
  });
});

describe('buildCalculatorUpdate', () => {
  test('makes a manual item follow its room again', () => {
    expect(
      buildCalculatorUpdate(buildFlooring({ isQuantityManual: true }), CALCULATION),
    ).toMatchObject([{ fields: { quantity: 7, boxCoverageSqFt: 20, isQuantityManual: false } }]);
  });

  test('keeps the quantity that was ordered', () => {
    expect(
      buildCalculatorUpdate(buildFlooring({ status: 'ordered' }), CALCULATION)[0],
    ).not.toHaveProperty('fields.quantity');
  });
});

test('a new item joins the phase of its category', () => {
  const phase = buildRow('phase');
  const reader = createHomeReader({
    project: [buildRow('project', { id: 'project' })],
    phase: [phase],
    item: [buildRow('item', { category: 'flooring', phaseId: phase.id })],
  });
  const changes = buildCalculatedItemCreation(
    reader,
    { id: 'item', projectId: 'project', name: 'Hall flooring' },
    CALCULATION,
  );
  expect(changes).toMatchObject([{ fields: { phaseId: phase.id, roomId: 'room', quantity: 7 } }]);
});
