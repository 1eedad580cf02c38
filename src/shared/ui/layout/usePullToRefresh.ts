import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

/** Returns the props of a RefreshControl or a FlashList, whose spinner shows while `refresh` runs. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): Pick<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
