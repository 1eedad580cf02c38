import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from '../primitives/Text';
import { RowBody } from './RowBody';

export interface Stat {
  label: string;
  value: string;
  color?: TextColor;
  onPress?: () => void;
}

/** Figures side by side, as a row of a `CardList`. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View className="-ml-px flex-row flex-wrap">
      {stats.map(({ label, value, color, onPress }) => (
        <RowBody
          key={label}
          label={`${label}: ${value}`}
          onPress={onPress}
          className="min-w-[5.5rem] flex-1 gap-0.5 border-l border-t border-border px-3.5 py-3"
        >
          <Text variant="label">{label}</Text>
          <Text variant="bodyStrong" color={color}>
            {value}
          </Text>
        </RowBody>
      ))}
    </View>
  );
}
