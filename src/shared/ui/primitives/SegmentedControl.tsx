import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SingleChoiceProps } from './choice';
import { Text } from './Text';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-muted"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-md border px-2',
                isSelected ? 'border-border bg-raised' : 'border-transparent',
              )}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'foreground' : 'muted-foreground'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
