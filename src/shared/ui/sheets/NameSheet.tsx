import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../fields/TextField';
import { ValueSheet, type ValueSheetProps } from './ValueSheet';

interface NameSheetProps extends Omit<
  ValueSheetProps<string>,
  'initialValue' | 'validate' | 'renderField'
> {
  initialValue?: string;
  placeholder?: string;
}

/** Asks for a name that is not blank, and saves it trimmed. */
export function NameSheet({
  initialValue = '',
  placeholder,
  onSave,
  ...sheetProps
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ValueSheet
      label={t('name')}
      {...sheetProps}
      initialValue={initialValue}
      validate={name => (name.trim() ? undefined : t('nameRequired'))}
      onSave={name => onSave(name.trim())}
      renderField={fieldProps => <TextField {...fieldProps} placeholder={placeholder} />}
    />
  );
}
