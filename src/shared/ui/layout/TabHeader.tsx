import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The large header of a bottom tab's screen. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 pb-1 pl-gutter pr-2.5 pt-2">
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <View className="flex-row">{children}</View>
    </View>
  );
}
