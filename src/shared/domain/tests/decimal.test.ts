import { parseDecimal } from '../decimal';

describe('parseDecimal', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['.5', 0.5],
    ['3.', 3],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '1e3', '-1', '1.2.3', 'ten'])('returns null for %j', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});
