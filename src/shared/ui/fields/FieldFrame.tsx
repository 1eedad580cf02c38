import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Text } from '../primitives/Text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends Pick<FieldProps<never>, 'label' | 'error' | 'hint'> {
  isFocused?: boolean;
  trailing?: ReactNode;
  pressableProps: PressableProps;
  children: ReactNode;
}

/** The box, label and message that every field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  trailing,
  pressableProps,
  children,
}: FieldFrameProps): ReactNode {
  const restingBorderClass = isFocused ? 'border-primary' : 'border-border';
  return (
    <View className="gap-1">
      <Pressable
        className={clsx(
          'min-h-14 flex-row items-center gap-2 rounded-control border bg-card px-3.5 py-2 active:opacity-70',
          error ? 'border-destructive' : restingBorderClass,
        )}
        {...pressableProps}
      >
        <View className="flex-1">
          <Text variant="label" aria-hidden>
            {label}
          </Text>
          {children}
        </View>
        {trailing}
      </Pressable>
      {error ? (
        <Text variant="secondary" color="destructive" role="alert" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
