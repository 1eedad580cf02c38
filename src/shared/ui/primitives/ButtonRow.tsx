import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextMinWidth } from '../layout/useTextMinWidth';

/** Lays buttons out at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const minWidthStyle = useTextMinWidth(112);
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        button =>
          button && (
            <View className="flex-1" style={minWidthStyle}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}
