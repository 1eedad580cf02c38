import { useEffect, useEffectEvent } from 'react';

import { ApiError } from '@/shared/api';
import { createId } from '@/shared/domain/ids';
import { useServices, type PushMessage } from '@/shared/ports';
import { useApi, useIsOnline, useIsSessionExpired, useSyncEngine } from '@/shared/sync';

import { useMutedCategories } from './useMutedCategories';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotifyOnce } from './useNotifyOnce';

/** Keeps the server's copy of this device's push token and muted categories current. */
export function usePushRegistration(): void {
  const { push, crashReports } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const mutedCategories = useMutedCategories();
  const { permission } = useNotificationPermission();
  const canRegister = isOnline && !isSessionExpired && permission === 'granted';

  useEffect(() => {
    if (!canRegister || !mutedCategories) return;
    const registerToken = async (): Promise<void> => {
      const token = (await push.requestPermission()) ? await push.getToken() : null;
      if (token !== null) await api.put('/push-token', { body: { token, mutedCategories } });
    };
    registerToken().catch((error: Error) => {
      // A failed request is repeated at the next launch or reconnect.
      if (!(error instanceof ApiError)) crashReports.recordError(error);
    });
  }, [api, canRegister, crashReports, mutedCategories, push]);
}

/** Shows each push message, then syncs, so that the screen it links to is current. */
export function usePushMessages(): void {
  const { push } = useServices();
  const engine = useSyncEngine();
  const notifyOnce = useNotifyOnce();
  const handleMessage = useEffectEvent((message: PushMessage) => {
    void notifyOnce([{ ...message, id: message.id ?? createId() }]);
    void engine.syncNow();
  });
  useEffect(() => push.onMessage(message => handleMessage(message)), [push]);
}
