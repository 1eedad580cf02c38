import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './useBottomInset';

/** Holds a screen's primary action within thumb reach. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useBottomInset(), 12);
  return (
    <View className="gap-2 border-t border-border bg-card px-gutter pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
