import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/shared/ports';
import { useHomes, useSyncEngine } from '@/shared/sync';

import { parseAppLink } from './appLink';

/** Opens the screen, and the home, that a tapped link or notification names. */
export function useIncomingLinks(): void {
  const { apiUrl, notifications } = useServices();
  const engine = useSyncEngine();
  const homes = useHomes();
  const linkTo = useLinkTo();

  const openLink = useEffectEvent(async (url: string | null) => {
    const link = url && parseAppLink(url, apiUrl);
    if (!link) return;
    const home = homes.find(({ id }) => id === link.homeId);
    if (home) await engine.data.selectHome(home.id);
    try {
      linkTo(link.path);
    } catch {
      // `linkTo` throws for a path that matches no route, which leaves the current screen open.
    }
  });

  useEffect(() => {
    void Linking.getInitialURL().then(openLink);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    const unsubscribeFromTaps = notifications.onTap(openLink);
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [notifications]);
}
