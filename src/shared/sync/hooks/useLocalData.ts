import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { LocalData } from '../local/localData';
import type { LocalHome } from '../local/localHome';
import { FocusScope, HomeScope, UserRuntimeContext } from './runtimeContext';

/** Re-renders only when `select` returns another value. `data` is undefined while signed out. */
export function useLocalData<Value>(select: (data: LocalData | undefined) => Value): Value {
  const data = useContext(UserRuntimeContext)?.engine.data;
  const screen = useContext(FocusScope);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = screen?.addListener('focus', onChange);
      const unsubscribeFromData = data?.changes.subscribe(() => {
        if (!screen || screen.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromData?.();
      };
    },
    [data, screen],
  );
  return useSyncExternalStore(subscribe, () => select(data));
}

/** Like `useLocalData`, for the home of the nearest `HomeScope`, or else the active home. */
export function useLocalHome<Value>(select: (home: LocalHome | undefined) => Value): Value {
  const scopedHomeId = useContext(HomeScope);
  return useLocalData(data => {
    const homeId = scopedHomeId ?? data?.activeHomeId;
    return select(homeId ? data?.getHome(homeId) : undefined);
  });
}
