export type DecimalMark = '.' | ',';

/** The value of a number's text under each decimal mark; null where that mark cannot apply. */
export type NumberReadings = Record<DecimalMark, number | null>;

// Digits are ungrouped, grouped by three, or grouped the Indian way (1,29,999).
const POINT_PATTERN =
  /^(?:\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?(?:E[+-]\d+)?$/i;
const COMMA_PATTERN = /^(?:\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,\d*)?(?:E[+-]\d+)?$/i;

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FIRST_TO_LAST_DIGIT_PATTERN = /[.,]?\d(?:.*\d)?/;

export interface NumberCell {
  prefix: string;
  readings: NumberReadings;
  suffix: string;
}

/** Splits `$1,299.50` or `12,5 m²` around its digits. Returns null when they form no number. */
export function splitNumberCell(cell: string): NumberCell | null {
  // The digit of "m2" belongs to the unit, and the point of "Fr. 20" or "Rs.20" to the currency.
  const text = cell
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/m2$/, 'm²')
    .replace(/^([a-z]{2})\./i, '$1');
  const match = FIRST_TO_LAST_DIGIT_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [digits] = match;
  const readings = {
    '.': POINT_PATTERN.test(digits) ? Number(digits.replace(/[,\s'’]/g, '')) : null,
    ',': COMMA_PATTERN.test(digits)
      ? Number(digits.replace(/[.\s'’]/g, '').replace(',', '.'))
      : null,
  };
  if (readings['.'] === null && readings[','] === null) {
    return null;
  }
  return {
    prefix: text.slice(0, match.index).trim(),
    readings,
    suffix: text.slice(match.index + digits.length).trim(),
  };
}

/** Returns the value when it does not depend on the decimal mark, and null for text like `1,250`. */
export function getUnambiguousValue({
  '.': pointValue,
  ',': commaValue,
}: NumberReadings): number | null {
  const isAmbiguous = pointValue !== null && commaValue !== null && pointValue !== commaValue;
  return isAmbiguous ? null : (pointValue ?? commaValue);
}

/** Returns the marks that `cells` prove to be in use: `12,5` proves a comma, and `1,250` nothing. */
export function findDecimalMarks(cells: readonly string[]): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const readings = splitNumberCell(cell)?.readings;
    if (readings?.[','] === null) {
      marks.add('.');
    } else if (readings?.['.'] === null) {
      marks.add(',');
    }
  }
  return [...marks];
}
