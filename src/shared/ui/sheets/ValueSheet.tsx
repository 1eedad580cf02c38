import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../fields/FieldFrame';
import { Button } from '../primitives/Button';
import { Sheet } from './Sheet';

/** Resolving to `false` means that the save failed, which keeps the sheet and its input open. */
export type SaveHandler<Value> = (value: Value) => Promise<boolean | void> | void;

export interface ValueSheetProps<Value> {
  title: string;
  message?: string;
  /** The field's label. Defaults to `title`. */
  label?: string;
  saveLabel?: string;
  initialValue: Value;
  /** Returns the message to show, or undefined when `value` is valid. */
  validate?: (value: Value) => string | undefined;
  onSave: SaveHandler<Value>;
  onClose: () => void;
  renderField: (props: FieldProps<Value> & { autoFocus: true; onSubmit: () => void }) => ReactNode;
}

/** Edits one value: `renderField={props => <MoneyField {...props} />}`. */
export function ValueSheet<Value>({
  title,
  message,
  label = title,
  saveLabel,
  initialValue,
  validate,
  onSave,
  onClose,
  renderField,
}: ValueSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const error = validate?.(value);

  const saveValue = async (): Promise<void> => {
    setHasSubmitted(true);
    if (error || isSaving) return;
    setIsSaving(true);
    try {
      if ((await onSave(value)) !== false) onClose();
    } finally {
      setIsSaving(false);
    }
  };

  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      hasUnsavedInput={value !== initialValue}
      footer={<Button label={saveLabel ?? t('save')} isBusy={isSaving} onPress={saveValue} />}
    >
      {renderField({
        label,
        value,
        onChange: setValue,
        error: hasSubmitted ? error : undefined,
        autoFocus: true,
        onSubmit: saveValue,
      })}
    </Sheet>
  );
}
