const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses keypad input, in which a comma is a decimal point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}

const GROUPED_PATTERNS = {
  '.': /^\d+(,\d{3})+(\.\d*)?$/,
  ',': /^\d+(\.\d{3})+(,\d*)?$/,
};

/** Turns "8,200.50" into "8200.50". Returns `text` unchanged unless its groups have three digits. */
export function removeGroupSeparators(text: string, decimalSeparator: '.' | ','): string {
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  return GROUPED_PATTERNS[decimalSeparator].test(text) ? text.split(groupSeparator).join('') : text;
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}
