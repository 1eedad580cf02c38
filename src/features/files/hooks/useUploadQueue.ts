import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getPaywallReason } from '@/features/plans';
import { useServices } from '@/shared/ports';
import { useApi, useSyncEngine } from '@/shared/sync';

import { UploadQueue } from '../application/uploadQueue';
import { useContentCleanup } from './useContentCleanup';
import { useContentStore } from './useContentStore';

/** Uploads content in the background and cleans up after it. Mount it once, while signed in. */
export function useUploadQueue(): void {
  const navigation = useNavigation();
  const services = useServices();
  const engine = useSyncEngine();
  const api = useApi();
  const contentStore = useContentStore();
  const openPaywall = useEffectEvent((code: string) =>
    navigation.navigate('Paywall', { reason: getPaywallReason(code) }),
  );

  useContentCleanup();
  useEffect(() => {
    const onPlanRefusal = (code: string): void => openPaywall(code);
    const queue = new UploadQueue({ engine, api, contentStore, services, onPlanRefusal });
    void queue.start();
    return () => {
      void queue.stop();
    };
  }, [api, contentStore, engine, services]);
}
