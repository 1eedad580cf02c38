import { useEffect, useEffectEvent } from 'react';

import type { HomeReader } from '@/shared/domain/homeReader';
import type { LocalNotification } from '@/shared/ports';
import { useHomes, useSyncEngine, useSyncEvent, type HomeDetails } from '@/shared/sync';

import type { NotificationCategory } from '../domain/categories';
import { useNotifyOnce } from './useNotifyOnce';

/**
 * Calls `listNotifications` after each edit and pull of any home, and shows each id once on this
 * device. What is already true at launch or at a home's first download is recorded, not shown.
 */
export function useHomeNotifications(
  category: NotificationCategory,
  listNotifications: (home: HomeDetails, reader: HomeReader) => readonly LocalNotification[],
): void {
  const engine = useSyncEngine();
  const homes = useHomes();
  const notifyOnce = useNotifyOnce();

  const recordCurrentState = useEffectEvent(() => {
    for (const home of homes) {
      const { reader } = engine.data.getHome(home.id);
      void notifyOnce(listNotifications(home, reader), { isSilent: true });
    }
  });
  useEffect(() => recordCurrentState(), [engine]);

  useSyncEvent('homeChanged', ({ homeId, reader, isFirstDownload }) => {
    // A first download can finish before React has rendered the new home list.
    const listing = engine.data.findListing(homeId);
    if (!listing) return;
    const home = homes.find(({ id }) => id === homeId) ?? { ...listing, isDownloaded: true };
    void notifyOnce(listNotifications(home, reader), { category, isSilent: isFirstDownload });
  });
}
