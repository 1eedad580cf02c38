import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHomeId, useHasLoadedHomes, useHomes, useSyncEngine } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import type { AppLink } from './appLink';
import { usePendingLink } from './pendingLink';

/** Opens the pending link over the first screen, once the home that it names is downloaded. */
export function useIncomingLinks(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const engine = useSyncEngine();
  const activeHomeId = useActiveHomeId();
  const hasLoadedHomes = useHasLoadedHomes();
  const link = usePendingLink(state => state.link);
  const home = useHomes().find(({ id }) => id === link?.homeId);
  const isReady = !link?.homeId || (home ? home.isDownloaded : hasLoadedHomes);

  /** Returns false when a form with unsaved input stays open to ask about it. */
  const popToFirstScreen = (): boolean => {
    const isOnFirstScreen = (): boolean => !navigation.getState()?.index;
    if (!isOnFirstScreen()) navigation.dispatch(StackActions.popToTop());
    return isOnFirstScreen();
  };

  const openLink = useEffectEvent(({ path, homeId }: AppLink) => {
    usePendingLink.setState({ link: null });
    if (homeId && !home) {
      showToast({ message: t('homeUnavailable'), isError: true });
      return;
    }
    // An open form would otherwise save its input to the link's home or row.
    if (!popToFirstScreen()) return;
    if (homeId && homeId !== activeHomeId) void engine.data.selectHome(homeId);
    try {
      linkTo(path);
    } catch {
      // `linkTo` throws for a path that matches no route, which leaves the first screen open.
    }
  });

  useEffect(() => {
    if (!link || !isReady) return undefined;
    // The navigator accepts actions only after its own effects, which follow this one on mount.
    const timer = setTimeout(() => openLink(link));
    return () => clearTimeout(timer);
  }, [isReady, link]);
}
