import type { ReactNode } from 'react';

import {
  fromMilliunits,
  getCurrencyDecimals,
  MAX_AMOUNT,
  toMilliunits,
} from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { NumberField, type NumberFieldProps } from './NumberField';

const DIGIT_GROUP_SIZE = 3;

/** A field for an amount in the home's currency. `value` is in milliunits. */
export function MoneyField({
  value,
  onChange,
  ...fieldProps
}: Omit<NumberFieldProps, 'decimalCount' | 'canGroupDigits'>): ReactNode {
  const { currency } = useFormatters();
  const decimalCount = getCurrencyDecimals(currency);
  const changeAmount = (amount: number | null): void => {
    if (amount === null) onChange(null);
    else if (amount <= MAX_AMOUNT) onChange(toMilliunits(amount));
  };
  return (
    <NumberField
      value={value === null ? null : fromMilliunits(value)}
      onChange={changeAmount}
      decimalCount={decimalCount}
      canGroupDigits={decimalCount < DIGIT_GROUP_SIZE}
      suffix={currency}
      {...fieldProps}
    />
  );
}
