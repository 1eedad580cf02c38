import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowSyncState, useSyncStatus } from '@/shared/sync';
import { Badge, Icon } from '@/shared/ui';

/** An edit that is being sent normally gets no marker, so that rows do not flicker. */
function PendingMarker(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const { isOnline, isSessionExpired, hasError } = useSyncStatus();
  if (isOnline && !isSessionExpired && !hasError) return null;
  return (
    <View accessible role="img" aria-label={t('marker.pending')}>
      <Icon icon={CloudUpload} size={16} />
    </View>
  );
}

/** Marks a row whose edit is delayed, was refused, or stays on this phone. */
export function RowSyncMarker({ rowId }: { rowId: string }): ReactNode {
  const { t } = useTranslation('syncStatus');
  switch (useRowSyncState(rowId)) {
    case 'synced':
      return null;
    case 'pending':
      return <PendingMarker />;
    case 'failed':
      return <Badge tone="destructive" icon={CloudAlert} label={t('marker.failed')} />;
    case 'deviceOnly':
      return <Badge icon={Smartphone} label={t('marker.deviceOnly')} />;
  }
}
