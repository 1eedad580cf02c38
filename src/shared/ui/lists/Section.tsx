import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-2 pt-1">
      <Text variant="overline" role="heading" className="max-w-full">
        {title}
      </Text>
      {caption ? <Text variant="label">{caption}</Text> : null}
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          className="-my-3.5 min-w-11 max-w-full items-end py-3.5 active:opacity-50"
        >
          <Text variant="secondaryStrong" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View className="pt-1">
      <SectionHeader {...header} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
