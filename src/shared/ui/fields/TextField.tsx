import clsx from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_NAME_LENGTH } from '@/shared/domain/limits';

import { MAX_TEXT_SCALE } from '../layout/useTextMinWidth';
import { Text } from '../primitives/Text';
import { useThemeColors } from '../theme/colors';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputGroup } from './inputGroup';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** A unit, shown at the field's end. */
  suffix?: string;
  /** Runs on the return key. Without it, the key moves to the next field. */
  onSubmit?: () => void;
}

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  suffix,
  onSubmit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const input = useRef<TextInput>(null);
  const focusNextInput = useInputGroup(input);
  const [isFocused, setIsFocused] = useState(false);
  const { multiline: isMultiline } = inputProps;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      trailing={suffix ? <Text color="muted-foreground">{suffix}</Text> : null}
      pressableProps={{ accessible: false, tabIndex: -1, onPress: () => input.current?.focus() }}
    >
      <TextInput
        ref={input}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors['muted-foreground']}
        enterKeyHint={isMultiline ? undefined : onSubmit ? 'done' : 'next'}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        onSubmitEditing={() => (onSubmit ?? focusNextInput)()}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        textAlignVertical="top"
        className={clsx(
          'w-full p-0 text-body text-foreground web:outline-none',
          isMultiline && 'min-h-20',
        )}
        {...inputProps}
      />
    </FieldFrame>
  );
}
