import type { TFunction } from 'i18next';

import { roundTo } from '@/shared/domain/decimal';
import { memoize } from '@/shared/domain/memoize';
import { fromMilliunits, getCurrencyDecimals, type Milliunits } from '@/shared/domain/money';
import {
  INCHES_PER_FOOT,
  METERS_PER_FOOT,
  SQUARE_METERS_PER_SQUARE_FOOT,
} from '@/shared/domain/units';

export interface HomeFormat {
  currency: string;
  units: 'imperial' | 'metric';
}

export interface NumberFormatters {
  decimalSeparator: '.' | ',';
  /** "1,250.5", with at most `maxDecimalCount` decimals (default 2). */
  number: (value: number, maxDecimalCount?: number) => string;
  /** "$14,200" for a whole amount, and otherwise with the currency's decimals: "$99.90". */
  money: (amount: Milliunits) => string;
  /** "12 ft 6 in" or "3.81 m" */
  length: (feet: number) => string;
  /** "120 sq ft" or "11.15 m²" */
  area: (squareFeet: number) => string;
}

export function createNumberFormatters(
  languageTag: string,
  { currency, units }: HomeFormat,
  t: TFunction,
): NumberFormatters {
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const getMoneyFormat = memoize(
    (decimalCount: number) =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }),
  );
  const formatNumber = (value: number, maxDecimalCount = 2): string =>
    getNumberFormat(maxDecimalCount).format(value);

  return {
    decimalSeparator: formatNumber(0.5).includes(',') ? ',' : '.',
    number: formatNumber,
    money: amount => {
      // Adding zero turns -0 into 0, which would otherwise print with a minus sign.
      const value = fromMilliunits(amount) + 0;
      return getMoneyFormat(Number.isInteger(value) ? 0 : getCurrencyDecimals(currency)).format(
        value,
      );
    },
    length: totalFeet => {
      if (units === 'metric')
        return t('measure.meters', { value: formatNumber(totalFeet * METERS_PER_FOOT, 3) });
      const totalInches = roundTo(totalFeet * INCHES_PER_FOOT, 2);
      const feet = Math.floor(totalInches / INCHES_PER_FOOT);
      const inches = totalInches - feet * INCHES_PER_FOOT;
      return inches === 0
        ? t('measure.feet', { feet })
        : t('measure.feetAndInches', { feet, inches: formatNumber(inches) });
    },
    area: squareFeet =>
      units === 'metric'
        ? t('measure.squareMeters', {
            value: formatNumber(squareFeet * SQUARE_METERS_PER_SQUARE_FOOT),
          })
        : t('measure.squareFeet', { value: formatNumber(squareFeet) }),
  };
}
