import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome, useHasLoadedHomes, useSyncEngine, useSyncStatus } from '@/shared/sync';
import { EmptyState, ErrorState, LoadingState, ScrollBody } from '@/shared/ui';

import { HouseIllustration } from './HouseIllustration';

function DownloadState(): ReactNode {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { isOnline, isSessionExpired, isSyncing, hasError } = useSyncStatus();
  const title = t('loading.errorTitle');

  if (isSessionExpired) {
    return (
      <EmptyState
        illustration={<HouseIllustration />}
        title={title}
        message={t('loading.expiredMessage')}
        action={{ label: t('loading.signIn'), onPress: () => navigation.navigate('RenewSession') }}
      />
    );
  }
  if (!isOnline) return <ErrorState title={title} message={t('loading.offlineMessage')} />;
  if (hasError && !isSyncing) return <ErrorState title={title} onRetry={() => engine.syncNow()} />;
  return <LoadingState message={t('loading.message')} />;
}

function NoHomeState(): ReactNode {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const openCreateHome = (): void => navigation.navigate('CreateHome');
  return (
    <EmptyState
      illustration={<HouseIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: Plus, onPress: openCreateHome }}
    />
  );
}

/** Renders `children` once the active home is downloaded, and otherwise a body that says why not. */
export function HomeGate({ children }: { children: ReactNode }): ReactNode {
  const home = useActiveHome();
  const hasLoadedHomes = useHasLoadedHomes();
  if (home?.isDownloaded) return children;
  return <ScrollBody>{hasLoadedHomes && !home ? <NoHomeState /> : <DownloadState />}</ScrollBody>;
}
