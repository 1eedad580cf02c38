import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToastClearance } from '../feedback/useToastClearance';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's primary action within thumb reach. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useBottomInset(), 12);
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      className="gap-2 border-t border-border bg-card px-gutter pt-3"
      style={{ paddingBottom }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
