import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardList } from '../lists/CardList';
import { ChoiceRow } from '../lists/ChoiceRow';
import type { Choice } from '../primitives/choice';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly Choice<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Calls `onClose`, then `onChange` with the chosen value. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <CardList>
          {options.map(({ value: optionValue, ...option }) => (
            <ChoiceRow
              key={String(optionValue)}
              {...option}
              isSelected={optionValue === value}
              onPress={() => {
                sheetProps.onClose();
                onChange(optionValue);
              }}
            />
          ))}
        </CardList>
      </View>
    </Sheet>
  );
}
