import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '../primitives/FloatingButton';
import { useThemeColors } from '../theme/colors';
import { FormScrollView } from './FormScrollView';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollBodyProps {
  children: ReactNode;
  hasFloatingButton?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Receives the vertical offset in points. */
  onScrollOffsetChange?: (offset: number) => void;
}

/** A screen's scrolling content, with the gutter and a gap between children. */
export function ScrollBody({
  children,
  hasFloatingButton = false,
  onRefresh,
  onScrollOffsetChange,
}: ScrollBodyProps): ReactNode {
  const colors = useThemeColors();
  const refresh = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 24);
  return (
    <FormScrollView
      tabIndex={0}
      className="flex-1"
      onScroll={event => onScrollOffsetChange?.(event.nativeEvent.contentOffset.y)}
      refreshControl={
        onRefresh && <RefreshControl {...refresh} tintColor={colors['muted-foreground']} />
      }
    >
      <View className="grow gap-3 px-gutter pt-3" style={{ paddingBottom }}>
        {children}
      </View>
    </FormScrollView>
  );
}
