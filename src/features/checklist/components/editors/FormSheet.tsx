import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/shared/ui';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  message?: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Runs only for changed values. Resolving to false keeps the sheet and its input open. */
  onSave: (output: Output) => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const submitForm = form.handleSubmit(async output => {
    if (!isDirty || (await onSave(output))) {
      sheetProps.onClose();
    }
  });
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('save')} isBusy={isSubmitting} onPress={submitForm} />}
    />
  );
}
