import type { ReactNode } from 'react';

import type { Choice } from '../primitives/choice';
import { OptionSheet } from '../sheets/OptionSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Choice<Value>[];
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...fieldProps}
        value={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
