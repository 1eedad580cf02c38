import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons out at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button => button && <View className="min-w-[7rem] flex-1">{button}</View>,
      )}
    </View>
  );
}
