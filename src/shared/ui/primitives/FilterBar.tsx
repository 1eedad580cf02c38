import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { SingleChoiceProps } from './choice';

/** One scrolling line of filter chips. It spans the screen's width and adds the gutter itself. */
export function FilterBar<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            kind="filter"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
