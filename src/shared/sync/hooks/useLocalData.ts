import { useContext, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/shared/ports';

import type { LocalData } from '../local/localData';
import type { LocalHome } from '../local/localHome';
import { HomeScope, UserRuntimeContext } from './runtimeContext';

function subscribeToNothing(): Unsubscribe {
  return () => undefined;
}

/** Re-renders only when `select` returns another value. `data` is undefined while signed out. */
export function useLocalData<Value>(select: (data: LocalData | undefined) => Value): Value {
  const data = useContext(UserRuntimeContext)?.engine.data;
  return useSyncExternalStore(data?.changes.subscribe ?? subscribeToNothing, () => select(data));
}

/** Like `useLocalData`, for the home of the nearest `HomeScope`, or else the active home. */
export function useLocalHome<Value>(select: (home: LocalHome | undefined) => Value): Value {
  const scopedHomeId = useContext(HomeScope);
  return useLocalData(data => {
    const homeId = scopedHomeId ?? data?.activeHomeId;
    return select(homeId ? data?.getHome(homeId) : undefined);
  });
}
