import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckMark } from '../primitives/Checkbox';
import type { Choice } from '../primitives/choice';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';

interface ChoiceRowProps extends Omit<Choice<unknown>, 'value'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  label,
  description,
  icon,
  tone,
  isSelected,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 border-t border-border px-3.5 py-2.5 active:bg-muted"
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
