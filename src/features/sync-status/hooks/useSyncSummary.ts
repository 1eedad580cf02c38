import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { useSyncStatus, type SyncStatus } from '@/shared/sync';
import type { IconComponent, Tone } from '@/shared/ui';

import { getSyncPhase, type SyncPhase } from '../domain/syncPhase';

const APPEARANCES: Record<SyncPhase, { icon: IconComponent; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  sending: { icon: CloudUpload, tone: 'info' },
  offline: { icon: CloudOff, tone: 'neutral' },
  unreachable: { icon: CloudOff, tone: 'warning' },
  expired: { icon: LogIn, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'destructive' },
};

export interface SyncSummary extends SyncStatus {
  phase: SyncPhase;
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  lastSyncedText: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('syncStatus');
  const format = useFormatters();
  const { clock } = useServices();
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  return {
    ...status,
    ...APPEARANCES[phase],
    phase,
    title: t(`states.${phase}.title`),
    message: t(`states.${phase}.message`),
    lastSyncedText:
      status.lastSyncedAt === null
        ? t('neverSynced')
        : t('lastSynced', { time: format.elapsedTime(status.lastSyncedAt, clock.now()) }),
  };
}
