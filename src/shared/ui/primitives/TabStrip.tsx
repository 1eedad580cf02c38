import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { SingleChoiceProps } from './choice';
import { Text } from './Text';

export function TabStrip<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row justify-between px-3.5">
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={String(option.value)}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className="min-w-11 items-center px-1.5 active:opacity-70"
              >
                <View
                  className={clsx(
                    'min-h-11 justify-center border-b-2',
                    isSelected ? 'border-primary' : 'border-transparent',
                  )}
                >
                  <Text
                    variant="secondaryStrong"
                    color={isSelected ? 'primary' : 'muted-foreground'}
                  >
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
