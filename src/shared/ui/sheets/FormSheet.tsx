import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../primitives/Button';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  message?: string;
  saveLabel?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** A new row is saved even when its default values are unchanged; an existing one is not. */
  isNew?: boolean;
  /** Resolving to false keeps the sheet and its input open. */
  onSave: (output: Output) => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a react-hook-form form, with its Save button and a guard for unsaved input. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  saveLabel,
  isNew = false,
  onSave,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(async output => {
    const shouldSave = isNew || isDirty;
    if (!shouldSave || (await onSave(output))) sheetProps.onClose();
  });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedInput={isDirty}
      footer={<Button label={saveLabel ?? t('save')} isBusy={isSubmitting} onPress={submitForm} />}
    />
  );
}
