import clsx from 'clsx';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FormError, Text, type FieldProps } from '@/shared/ui';

import { CODE_LENGTH } from '../domain/credentials';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One box for each digit, under a transparent input that takes typing, paste and autofill. */
export function CodeField({ label, value, onChange, error }: FieldProps<string>): ReactNode {
  const getBorderClass = (index: number): string => {
    if (error) return 'border-destructive';
    return index === value.length ? 'border-primary' : 'border-border';
  };
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              className={clsx(
                'min-h-14 flex-1 items-center justify-center rounded-control border-2 bg-card',
                getBorderClass(index),
              )}
            >
              <Text variant="title">{value[index] ?? ' '}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          underlineColorAndroid="transparent"
          // Android may draw transparent text, and iOS sends no touches below 1% opacity.
          className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
        />
      </View>
      <FormError message={error} />
    </View>
  );
}
