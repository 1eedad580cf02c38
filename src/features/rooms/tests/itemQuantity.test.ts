import {
  calculateItemQuantity,
  getDefaultCalculatorInputs,
  getLayoutInputs,
} from '../domain/itemQuantity';
import { type CalculatedItem, computeShortfall } from '../domain/linkedItems';
import { fromHomeUnits } from '../domain/measurements';
import { UNMEASURED_ROOM } from '../domain/roomAreas';

const KITCHEN = { lengthFt: 12, widthFt: 10, heightFt: 8, openingsSqFt: 40 };
const METRIC_BATHROOM = {
  lengthFt: fromHomeUnits(2.5, 'length', 'metric'),
  widthFt: fromHomeUnits(2, 'length', 'metric'),
  heightFt: fromHomeUnits(2.4, 'length', 'metric'),
  openingsSqFt: fromHomeUnits(4, 'area', 'metric'),
};
const PAINT = getDefaultCalculatorInputs('paint');
const TILE = getDefaultCalculatorInputs('tile');

describe('calculateItemQuantity', () => {
  test('subtracts the openings from the walls', () => {
    const inputs = { ...getDefaultCalculatorInputs('floor_area'), calcSurface: 'walls' as const };
    expect(calculateItemQuantity(KITCHEN, inputs, 'imperial')).toEqual({
      quantity: 312,
      unit: 'sq ft',
    });
  });

  test('gives paint in whole gallons', () => {
    expect(calculateItemQuantity(KITCHEN, PAINT, 'imperial')).toEqual({ quantity: 2, unit: 'gal' });
  });

  test('gives liters from the unrounded volume', () => {
    expect(calculateItemQuantity(METRIC_BATHROOM, PAINT, 'metric')).toEqual({
      quantity: 4.1,
      unit: 'L',
    });
  });

  test('replaces the overage for a diagonal layout', () => {
    expect(
      calculateItemQuantity(KITCHEN, { ...TILE, ...getLayoutInputs(true) }, 'imperial')?.quantity,
    ).toBe(138);
  });

  test('adds no box for the error of a metric conversion', () => {
    const inputs = { ...TILE, boxCoverageSqFt: fromHomeUnits(1.1, 'area', 'metric') };
    expect(calculateItemQuantity(METRIC_BATHROOM, inputs, 'metric')).toEqual({
      quantity: 5,
      unit: 'boxes',
    });
  });

  test('needs no measurements for a custom area', () => {
    const inputs = { ...TILE, calcSurface: 'custom' as const, customAreaSqFt: 30 };
    expect(calculateItemQuantity(UNMEASURED_ROOM, inputs, 'imperial')?.quantity).toBe(33);
  });

  test('gives nothing for walls without a height', () => {
    expect(calculateItemQuantity({ ...KITCHEN, heightFt: null }, PAINT, 'imperial')).toBeNull();
  });

  test('gives nothing when the openings exceed the walls', () => {
    expect(calculateItemQuantity({ ...KITCHEN, openingsSqFt: 400 }, PAINT, 'imperial')).toBeNull();
  });
});

describe('computeShortfall', () => {
  const orderedTile: CalculatedItem = {
    ...TILE,
    boxCoverageSqFt: 20,
    quantity: 5,
    unit: 'boxes',
    status: 'ordered',
    isQuantityManual: false,
  };

  test('counts the missing boxes', () => {
    expect(computeShortfall(KITCHEN, orderedTile)).toEqual({ quantity: 2, unit: 'boxes' });
  });

  test('is null when the order is enough', () => {
    expect(computeShortfall(KITCHEN, { ...orderedTile, quantity: 7 })).toBeNull();
  });

  test('compares in the unit that was ordered', () => {
    expect(computeShortfall(KITCHEN, { ...orderedTile, quantity: 12, unit: 'm²' })).toEqual({
      quantity: 0.26,
      unit: 'm²',
    });
  });

  test('is null for a unit that no calculator gives', () => {
    expect(computeShortfall(KITCHEN, { ...orderedTile, quantity: 1, unit: 'pallet' })).toBeNull();
  });
});
