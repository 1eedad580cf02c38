import { useTranslation } from 'react-i18next';

import { useHomeNotifications } from '@/features/notifications';

import { listRecallNotifications } from '../application/listRecallNotifications';

/** Notifies of each new recall match in any home. Mount it once while signed in. */
export function useRecallNotifications(): void {
  const { t } = useTranslation('recalls');
  useHomeNotifications('recalls', (home, reader) =>
    home.capabilities.canReceiveRecalls ? listRecallNotifications(reader, t) : [],
  );
}
