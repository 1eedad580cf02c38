import { useTranslation } from 'react-i18next';

import type { Phase } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { useCommit, useRowsBy } from '@/shared/sync';

import { buildItemStatusChange } from '../application/buildItemChanges';

/** Returns the action that marks a done phase's items installed, or null if none remains. */
export function usePhaseInstallation(
  phase: Pick<Phase, 'id' | 'status'> | null,
): (() => Promise<boolean>) | null {
  const { t } = useTranslation('checklist');
  const today = useToday();
  const commit = useCommit();
  const items = useRowsBy('item', 'phaseId', phase?.id ?? null);
  const remainingItems =
    phase?.status === 'done' ? items.filter(item => item.status !== 'installed') : [];
  if (remainingItems.length === 0) return null;

  return () =>
    commit(
      remainingItems.map(item => buildItemStatusChange(item, 'installed', today)),
      { undoMessage: t('installAll.done', { count: remainingItems.length }) },
    );
}
