import type { ReactNode } from 'react';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Milliunits } from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { MoneyField } from '../fields/MoneyField';
import { NumberField, type NumberFieldProps } from '../fields/NumberField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import type { Choice } from '../primitives/choice';
import { DatePrompt } from '../sheets/DatePrompt';
import { OptionSheet } from '../sheets/OptionSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import { ValueSheet, type SaveHandler, type ValueSheetProps } from '../sheets/ValueSheet';
import { ValueRow } from './ValueRow';

interface RowProps {
  label: string;
  /** Replaces the default text of the value. */
  valueText?: string | null;
  isReadOnly?: boolean;
}

interface TypedRowProps<Value>
  extends RowProps, Pick<ValueSheetProps<Value>, 'message' | 'validate'> {
  value: Value | null;
  onSave: SaveHandler<Value | null>;
}

/** A `ValueRow` that opens the sheet that `renderSheet` returns. */
export function EditableRow({
  label,
  valueText,
  isReadOnly,
  renderSheet,
}: RowProps & { renderSheet: (close: () => void) => ReactNode }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ValueRow label={label} value={valueText} onPress={isReadOnly ? undefined : sheet.open} />
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}

/** Saves the trimmed text, or null when it is blank. */
export function TextRow({
  value,
  onSave,
  message,
  validate,
  inputProps,
  ...row
}: TypedRowProps<string> & { inputProps?: Partial<TextFieldProps> }): ReactNode {
  return (
    <EditableRow
      valueText={value}
      {...row}
      renderSheet={close => (
        <ValueSheet
          title={row.label}
          message={message}
          initialValue={value ?? ''}
          validate={validate}
          onSave={text => onSave(text.trim() || null)}
          onClose={close}
          renderField={field => <TextField {...field} {...inputProps} />}
        />
      )}
    />
  );
}

export function NumberRow({
  value,
  onSave,
  message,
  validate,
  suffix,
  decimalCount,
  ...row
}: TypedRowProps<number | null> & Pick<NumberFieldProps, 'suffix' | 'decimalCount'>): ReactNode {
  const format = useFormatters();
  return (
    <EditableRow
      valueText={value === null ? null : [format.number(value), suffix].filter(Boolean).join(' ')}
      {...row}
      renderSheet={close => (
        <ValueSheet
          title={row.label}
          message={message}
          initialValue={value}
          validate={validate}
          onSave={onSave}
          onClose={close}
          renderField={field => (
            <NumberField {...field} suffix={suffix} decimalCount={decimalCount} />
          )}
        />
      )}
    />
  );
}

export function MoneyRow({
  value,
  onSave,
  message,
  validate,
  ...row
}: TypedRowProps<Milliunits | null>): ReactNode {
  const format = useFormatters();
  return (
    <EditableRow
      valueText={value === null ? null : format.money(value)}
      {...row}
      renderSheet={close => (
        <ValueSheet
          title={row.label}
          message={message}
          initialValue={value}
          validate={validate}
          onSave={onSave}
          onClose={close}
          renderField={field => <MoneyField {...field} />}
        />
      )}
    />
  );
}

interface DateRowProps extends RowProps {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

export function DateRow({
  value,
  minimumDate,
  onChange,
  onClear,
  ...row
}: DateRowProps): ReactNode {
  const format = useFormatters();
  return (
    <EditableRow
      valueText={value && format.date(value)}
      {...row}
      renderSheet={close => (
        <DatePrompt
          title={row.label}
          value={value}
          minimumDate={minimumDate}
          onChange={onChange}
          onClear={onClear}
          onClose={close}
        />
      )}
    />
  );
}

interface OptionRowProps<Value> extends RowProps {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>({
  options,
  value,
  onChange,
  ...row
}: OptionRowProps<Value>): ReactNode {
  return (
    <EditableRow
      valueText={options.find(option => option.value === value)?.label}
      {...row}
      renderSheet={close => (
        <OptionSheet
          title={row.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    />
  );
}
