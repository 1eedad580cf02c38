import { roundToCurrency, toMilliunits } from '../money';

describe('toMilliunits', () => {
  it('removes floating-point error', () => {
    expect(toMilliunits(1.005)).toBe(1005);
  });
});

describe('roundToCurrency', () => {
  it.each([
    ['USD', 1235, 1240],
    ['USD', -1235, -1240],
    ['JPY', 1499, 1000],
    ['KWD', 1234.4, 1234],
  ])('rounds to the smallest unit of %s: %d becomes %d', (currency, amount, expected) => {
    expect(roundToCurrency(amount, currency)).toBe(expected);
  });
});
