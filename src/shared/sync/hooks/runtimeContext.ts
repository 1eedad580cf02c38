import { createContext, useContext } from 'react';

import type { Unsubscribe } from '@/shared/ports';

import type { SyncEngine } from '../engine/syncEngine';
import type { AppRuntime } from '../runtime/appRuntime';
import type { UserRuntime } from '../runtime/userRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);

/** `<HomeScope value={homeId}>` makes the hooks below it use that home instead of the active one. */
export const HomeScope = createContext<string | null>(null);

/** The part of a screen's `navigation` object that reports its focus. */
export interface ScreenFocus {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): Unsubscribe;
}

/** Below `<FocusScope value={navigation}>`, changed rows re-render nothing until the screen has focus. */
export const FocusScope = createContext<ScreenFocus | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime must be called inside a DataProvider');
  }
  return runtime;
}

export function useUserRuntime(): UserRuntime {
  const runtime = useContext(UserRuntimeContext);
  if (!runtime) {
    throw new Error('useUserRuntime must be called while a user is signed in');
  }
  return runtime;
}

export function useSyncEngine(): SyncEngine {
  return useUserRuntime().engine;
}
