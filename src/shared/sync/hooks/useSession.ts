import { useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/shared/api';
import type { KeyValueStore } from '@/shared/ports';
import type { SessionUser } from '@/shared/session';

import type { AppRuntime } from '../runtime/appRuntime';
import { useAppRuntime, UserRuntimeContext, useUserRuntime } from './runtimeContext';

export function useIsSignedIn(): boolean {
  return useContext(UserRuntimeContext) !== null;
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useIsSessionExpired(): boolean {
  return useStore(useAppRuntime().session.state, state => state.isExpired);
}

/** The signed-in user's id and address. Available offline. */
export function useSessionUser(): SessionUser {
  return useUserRuntime().user;
}

export function useSessionActions(): Pick<AppRuntime, 'signIn' | 'signOut'> {
  const runtime = useAppRuntime();
  return useMemo(
    () => ({
      signIn: grant => runtime.signIn(grant),
      signOut: options => runtime.signOut(options),
    }),
    [runtime],
  );
}

/** The client for online requests, with the signed-in user's token if there is one. */
export function useApi(): ApiClient {
  const { anonymousApi } = useAppRuntime();
  return useContext(UserRuntimeContext)?.api ?? anonymousApi;
}

/** The signed-in user's own store. It survives sign-out unless they choose to erase their data. */
export function useUserStore(): KeyValueStore {
  return useUserRuntime().engine.data.stores.features;
}
