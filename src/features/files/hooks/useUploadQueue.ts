import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getPaywallReason } from '@/features/plans';
import { useServices } from '@/shared/ports';
import { useApi, useSyncEngine } from '@/shared/sync';

import { isContentObsolete } from '../application/isContentObsolete';
import { UploadQueue } from '../application/uploadQueue';
import { useContentStore } from './useContentStore';

/** Uploads files and photos in the background. Mount it once, while a user is signed in. */
export function useUploadQueue(): void {
  const navigation = useNavigation();
  const services = useServices();
  const engine = useSyncEngine();
  const api = useApi();
  const contentStore = useContentStore();
  const openPaywall = useEffectEvent((code: string) =>
    navigation.navigate('Paywall', { reason: getPaywallReason(code) }),
  );

  useEffect(() => {
    const onPlanRefusal = (code: string): void => openPaywall(code);
    const queue = new UploadQueue({ engine, api, contentStore, services, onPlanRefusal });
    void queue.start();
    // Done at launch, when no deletion can still be undone.
    contentStore
      .removeObsoleteContent((homeId, rowId) => isContentObsolete(engine, homeId, rowId))
      .catch(services.crashReports.recordError);
    return () => {
      void queue.stop();
    };
  }, [api, contentStore, engine, services]);
}
