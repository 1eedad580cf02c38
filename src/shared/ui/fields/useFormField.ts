import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { FieldProps } from './FieldFrame';

/** Binds one react-hook-form value to a field: `<TextField label={…} {...useFormField(control, 'name')} />`. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Omit<FieldProps<FieldPathValue<Values, Name>>, 'label'> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
