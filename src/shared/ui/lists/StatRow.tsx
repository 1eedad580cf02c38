import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextMinWidth } from '../layout/useTextMinWidth';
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
  const minWidthStyle = useTextMinWidth(88);
  return (
    <View className="-ml-px flex-row flex-wrap">
      {stats.map(({ label, value, color, onPress }) => (
        <View key={label} className="flex-1 border-l border-t border-border" style={minWidthStyle}>
          <RowBody
            label={`${label}: ${value}`}
            onPress={onPress}
            className="grow gap-0.5 py-3 pl-3.5 pr-1"
          >
            <Text variant="label">{label}</Text>
            <Text variant="bodyStrong" color={color}>
              {value}
            </Text>
          </RowBody>
        </View>
      ))}
    </View>
  );
}
