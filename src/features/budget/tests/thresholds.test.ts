import { computeContingency, listExceededThresholds } from '../domain/thresholds';

const LIMITS = { budgetTotal: 10_000_000, contingencyPct: 10 };

describe('listExceededThresholds', () => {
  it.each([
    [10_000_000, []],
    [10_000_010, ['total']],
    [11_000_000, ['total']],
    [11_000_010, ['total', 'contingency']],
  ])('for %d milliunits returns %j', (amount, expectedKinds) => {
    expect(listExceededThresholds(LIMITS, 'USD', amount).map(({ kind }) => kind)).toEqual(
      expectedKinds,
    );
  });

  it('has one threshold without a contingency', () => {
    const limits = { ...LIMITS, contingencyPct: 0 };

    expect(listExceededThresholds(limits, 'USD', 20_000_000)).toHaveLength(1);
  });

  it('has none without a budget', () => {
    expect(listExceededThresholds({ ...LIMITS, budgetTotal: 0 }, 'USD', 1000)).toEqual([]);
  });
});

describe('computeContingency', () => {
  it.each([
    ['USD', 1_005_550, 100_550],
    ['JPY', 1_005_000, 100_000],
    ['KWD', 1_005_555, 100_555],
  ])('is a whole number of the smallest unit of %s', (currency, budgetTotal, expected) => {
    expect(computeContingency({ ...LIMITS, budgetTotal }, currency)).toBe(expected);
  });
});
