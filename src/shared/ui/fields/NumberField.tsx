import { useState, type ReactNode } from 'react';

import { parseDecimal, removeGroupSeparators, roundTo } from '@/shared/domain/decimal';
import { useFormatters } from '@/shared/i18n/useFormatters';

import type { FieldProps } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps
  extends FieldProps<number | null>, Omit<TextFieldProps, 'value' | 'onChange'> {
  decimalCount?: number;
  /** Reads the locale's group separator before three digits as one: "8,200" is 8200 in en-US. */
  canGroupDigits?: boolean;
}

/** A field for a number ≥ 0. It ignores any keystroke or paste that would not leave one. */
export function NumberField({
  value,
  onChange,
  decimalCount = 2,
  canGroupDigits = false,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { decimalSeparator } = useFormatters();
  const [typedText, setTypedText] = useState('');
  const shownValue = value === null ? null : roundTo(value, decimalCount);
  const valueText = String(shownValue ?? '').replace('.', decimalSeparator);
  // The typed text is kept while it still means `value`, so that "1." and "1,50" survive a render.
  const text = parseDecimal(typedText) === shownValue ? typedText : valueText;
  const pattern = decimalCount > 0 ? new RegExp(`^\\d*([.,]\\d{0,${decimalCount}})?$`) : /^\d*$/;

  const changeText = (inputText: string): void => {
    const nextText = canGroupDigits
      ? removeGroupSeparators(inputText, decimalSeparator)
      : inputText;
    if (!pattern.test(nextText)) return;
    setTypedText(nextText);
    onChange(parseDecimal(nextText));
  };

  return (
    <TextField
      value={text}
      onChange={changeText}
      inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
      maxLength={13}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
