import { memoize } from './memoize';

/** An integer count of thousandths of a currency's main unit, whatever its own decimals are. */
export type Milliunits = number;

const MILLIUNITS_PER_UNIT = 1000;

/** The largest amount, in main units, that a field accepts. Sums of such amounts stay exact. */
export const MAX_AMOUNT = 1_000_000_000;

export const getCurrencyDecimals = memoize(
  (currency: string): number =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits ?? 2,
);

export function toMilliunits(amount: number): Milliunits {
  return Math.round(amount * MILLIUNITS_PER_UNIT);
}

export function fromMilliunits(amount: Milliunits): number {
  return amount / MILLIUNITS_PER_UNIT;
}

/** Rounds `amount` to the smallest unit of `currency`, with halves away from zero. */
export function roundToCurrency(amount: number, currency: string): Milliunits {
  const step = MILLIUNITS_PER_UNIT / 10 ** getCurrencyDecimals(currency);
  return Math.sign(amount) * Math.round(Math.abs(amount) / step) * step;
}
