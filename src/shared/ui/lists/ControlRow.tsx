import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextMinWidth } from '../layout/useTextMinWidth';
import { Text } from '../primitives/Text';

interface ControlRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A label beside an inline control, such as a stepper or a segmented control. */
export function ControlRow({ label, description, children }: ControlRowProps): ReactNode {
  const minWidthStyle = useTextMinWidth(80);
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 border-t border-border px-3.5 py-2">
      <View className="flex-1" style={minWidthStyle}>
        <Text>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View className="max-w-full">{children}</View>
    </View>
  );
}
