import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { useServices } from '@/shared/ports';

import { parseAppLink, type AppLink } from './appLink';

/** The latest link that has not been opened yet. It outlives a sign-in, which remounts the app. */
export const usePendingLink = create<{ link: AppLink | null }>(() => ({ link: null }));

/** Stores each tapped link or notification. Mount it above `DataProvider`, to read the launch URL once. */
export function LinkListener(): null {
  const { apiUrl, notifications } = useServices();

  useEffect(() => {
    const storeLink = (url: string | null): void => {
      const link = url && parseAppLink(url, apiUrl);
      if (link) usePendingLink.setState({ link });
    };
    void Linking.getInitialURL().then(storeLink);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    const unsubscribeFromTaps = notifications.onTap(storeLink);
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  }, [apiUrl, notifications]);

  return null;
}
