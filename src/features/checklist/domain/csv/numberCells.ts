import { MAX_AMOUNT } from '@/shared/domain/money';

import { MAX_LEAD_TIME_DAYS, MAX_QUANTITY } from '../itemFormSchemas';
import { CsvCellError, type CsvColumn } from './csvTypes';
import { findUnit } from './keywords';
import {
  type DecimalMark,
  getUnambiguousValue,
  type NumberCell,
  splitNumberCell,
} from './numberText';

const DAYS_PER_WEEK = 7;

const CURRENCY_PATTERN =
  /^(?:[a-z]{0,3}\$|[€£¥￥₹₩₪₺₽₴₱₫฿]|kr\.?|zł|kč|ft|fr\.?|rs\.?|r|euros?|dollars?|usd|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|jpy|inr|mxn|brl|zar)?$/i;
const NEGATIVE_SIGN_PATTERN = /[-−–(]/;
// "99,-" is a whole amount in much of Europe, and no negative one.
const ZERO_CENTS_PATTERN = /^[.,][-–]{1,2}\s*/;
const DASH_PATTERN = /[-–—]+/;

/** Called only for a number such as `1,250`, since the answer takes a pass over the file. */
export type DecimalMarkGetter = () => DecimalMark | null;

function splitCell(cell: string, column: CsvColumn): NumberCell {
  const parts = splitNumberCell(cell);
  if (!parts) {
    throw new CsvCellError(column, 'notNumber');
  }
  const suffix = parts.suffix.replace(ZERO_CENTS_PATTERN, '');
  if (NEGATIVE_SIGN_PATTERN.test(parts.prefix) || suffix === '-') {
    throw new CsvCellError(column, 'negativeNumber');
  }
  return { prefix: parts.prefix.replace(/^['+]/, ''), readings: parts.readings, suffix };
}

function resolveValue(
  { readings }: NumberCell,
  column: CsvColumn,
  getMark: DecimalMarkGetter,
): number {
  const unambiguousValue = getUnambiguousValue(readings);
  if (unambiguousValue !== null) {
    return unambiguousValue;
  }
  const mark = getMark();
  const value = mark && readings[mark];
  if (value === null) {
    throw new CsvCellError(column, 'ambiguousNumber');
  }
  return value;
}

function checkMaximum(value: number, maximum: number, column: CsvColumn): number {
  if (value > maximum) {
    throw new CsvCellError(column, 'tooLarge', maximum);
  }
  return value;
}

/** Reads `12,5` or `12 boxes`. `unit` is empty when the cell names none. */
export function readQuantity(
  cell: string,
  getMark: DecimalMarkGetter,
): { quantity: number; unit: string } {
  const parts = splitCell(cell, 'quantity');
  if (parts.prefix || (parts.suffix && !findUnit(parts.suffix))) {
    throw new CsvCellError('quantity', 'notNumber');
  }
  const quantity = checkMaximum(resolveValue(parts, 'quantity', getMark), MAX_QUANTITY, 'quantity');
  return { quantity, unit: parts.suffix };
}

/** Returns the amount times `multiplier`, in main units. A currency symbol converts nothing. */
export function readCost(
  cell: string,
  multiplier: number,
  currency: string,
  getMark: DecimalMarkGetter,
): number {
  const isCurrency = (text: string): boolean =>
    CURRENCY_PATTERN.test(text) || text.toUpperCase() === currency;
  // Excel's accounting format writes zero as "$ -".
  if (isCurrency(cell.replace(DASH_PATTERN, '').trim())) {
    return 0;
  }
  const parts = splitCell(cell, 'estCost');
  if (!isCurrency(parts.prefix) || !isCurrency(parts.suffix)) {
    throw new CsvCellError('estCost', 'notNumber');
  }
  return checkMaximum(resolveValue(parts, 'estCost', getMark) * multiplier, MAX_AMOUNT, 'estCost');
}

/** Reads `10`, `10 days` or `2 weeks` as days. A bare number is in `columnUnit`. */
export function readLeadTime(
  cell: string,
  columnUnit: 'days' | 'weeks',
  getMark: DecimalMarkGetter,
): number | null {
  if (cell.replace(DASH_PATTERN, '') === '') {
    return null;
  }
  const parts = splitCell(cell, 'leadTimeDays');
  const unit = parts.suffix || columnUnit;
  const isInWeeks = /^(?:w|wks?|weeks?)\.?$/i.test(unit);
  if (parts.prefix || !(isInWeeks || /^(?:d|days?)$/i.test(unit))) {
    throw new CsvCellError('leadTimeDays', 'notNumber');
  }
  const value = resolveValue(parts, 'leadTimeDays', getMark);
  const dayCount = isInWeeks ? Math.ceil(value * DAYS_PER_WEEK) : value;
  if (!Number.isInteger(dayCount)) {
    throw new CsvCellError('leadTimeDays', 'notWholeDays');
  }
  return checkMaximum(dayCount, MAX_LEAD_TIME_DAYS, 'leadTimeDays');
}
