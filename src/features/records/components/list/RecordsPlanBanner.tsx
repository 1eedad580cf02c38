import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeBanner } from '@/features/plans';
import { useRows } from '@/shared/sync';

import { useCanStoreRecords } from '../../hooks/useCommitEntries';
import { DeviceOnlyBanner } from '../DeviceOnlyBanner';

/** Says where entries are kept when the plan does not store them on the server. */
export function RecordsPlanBanner(): ReactNode {
  const { t } = useTranslation('records');
  const hasSyncedEntries = useRows('recordEntry').some(entry => entry.revision > 0);
  if (useCanStoreRecords()) return null;

  return hasSyncedEntries ? (
    <UpgradeBanner reason="records" title={t('lapsed.title')} message={t('lapsed.message')} />
  ) : (
    <DeviceOnlyBanner />
  );
}
