import fc from 'fast-check';

import {
  createMeasurementSchema,
  getEditedDimensions,
  type LengthEntry,
  type MeasurementEntries,
  toDimensions,
  toEntries,
} from '../domain/measurementForm';
import type { HomeUnits } from '../domain/measurements';

const KITCHEN = { name: 'Kitchen', lengthFt: 12, widthFt: 10, heightFt: 8, openingsSqFt: 40 };
const MESSAGES = { nameRequired: 'name', lengthOutOfRange: 'length', openingsTooLarge: 'openings' };

function createEntries(lengthFt: LengthEntry, units: HomeUnits): MeasurementEntries {
  return { ...toEntries({ ...KITCHEN, openingsSqFt: 0 }, units), lengthFt };
}

function listMessages(entries: MeasurementEntries, units: HomeUnits): string[] {
  return (
    createMeasurementSchema(units, MESSAGES)
      .safeParse(entries)
      .error?.issues.map(issue => issue.message) ?? []
  );
}

test('adds inches to feet', () => {
  expect(
    toDimensions(createEntries({ feetOrMeters: 12, inches: 6 }, 'imperial'), 'imperial').lengthFt,
  ).toBe(12.5);
});

test('returns exactly the meters that were typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60_960 }), millimeters => {
      const entries = createEntries({ feetOrMeters: millimeters / 1000, inches: null }, 'metric');
      expect(toEntries({ name: 'Kitchen', ...toDimensions(entries, 'metric') }, 'metric')).toEqual(
        entries,
      );
    }),
    { seed: 1 },
  );
});

test('stores 60.96 m as exactly 200 ft', () => {
  expect(
    toDimensions(createEntries({ feetOrMeters: 60.96, inches: null }, 'metric'), 'metric').lengthFt,
  ).toBe(200);
});

test.each([
  ['imperial', null, null, []],
  ['imperial', 200, null, []],
  ['imperial', 200, 1, ['length']],
  ['imperial', 0, 0, ['length']],
  ['metric', 60.96, null, []],
  ['metric', 60.961, null, ['length']],
] as const)('validates the %s length %s, %s', (units, feetOrMeters, inches, expected) => {
  expect(listMessages(createEntries({ feetOrMeters, inches }, units), units)).toEqual(expected);
});

test('refuses openings as large as the walls', () => {
  expect(listMessages({ ...toEntries(KITCHEN, 'imperial'), openings: 352 }, 'imperial')).toEqual([
    'openings',
  ]);
});

test('writes only the dimensions that were edited', () => {
  const entries = toEntries(KITCHEN, 'metric');
  expect(Object.keys(getEditedDimensions(entries, { ...entries, openings: 2 }, 'metric'))).toEqual([
    'openingsSqFt',
  ]);
});
