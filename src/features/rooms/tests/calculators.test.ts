import { computeMaterialQuantity, computePaintGallons } from '../domain/calculators';

const AREAS = Array.from({ length: 2000 }, (_, index) => index + 1);

function divideRoundingUp(dividend: number, divisor: number): number {
  return Number((BigInt(dividend) + BigInt(divisor) - 1n) / BigInt(divisor));
}

test('120 sq ft with 10% overage is 132 sq ft', () => {
  expect(computeMaterialQuantity({ areaSqFt: 120, overagePct: 10 })).toEqual({
    requiredSqFt: 132,
    boxCount: null,
  });
});

test.each([
  [10, 11],
  [22, 5],
])('100 sq ft with 10%% overage at %d sq ft a box is %d boxes', (boxCoverageSqFt, expected) => {
  expect(computeMaterialQuantity({ areaSqFt: 100, overagePct: 10, boxCoverageSqFt }).boxCount).toBe(
    expected,
  );
});

describe.each([0, 7, 10, 15, 20])('with %d%% overage', overagePct => {
  test.each([110, 1000, 1070, 1155, 2200, 2377])(
    'box counts equal integer arithmetic at %d hundredths a box',
    hundredths => {
      const boxCounts = AREAS.map(
        areaSqFt =>
          computeMaterialQuantity({ areaSqFt, overagePct, boxCoverageSqFt: hundredths / 100 })
            .boxCount,
      );
      expect(boxCounts).toEqual(
        AREAS.map(area => divideRoundingUp(area * (100 + overagePct), hundredths)),
      );
    },
  );
});

test.each([1, 2, 3, 4])('gallons for %d coats equal integer arithmetic', coatCount => {
  expect(AREAS.map(areaSqFt => computePaintGallons({ areaSqFt, coatCount }))).toEqual(
    AREAS.map(area => divideRoundingUp(area * coatCount, 350)),
  );
});

test('a lower coverage needs more paint', () => {
  expect(computePaintGallons({ areaSqFt: 312, coatCount: 2, coverageSqFt: 250 })).toBe(3);
});
