import { useTranslation } from 'react-i18next';

import { useActiveHome, useCommit, useHomeReader } from '@/shared/sync';

import {
  buildRecallConfirmation,
  buildRecallDismissal,
  buildRecallReset,
} from '../application/buildRecallDecision';
import { listProductRows } from '../domain/products';
import type { Product } from '../domain/recallState';

interface RecallDecisions {
  confirmRecall: () => Promise<boolean>;
  dismissRecall: () => Promise<boolean>;
  resetRecall: () => Promise<boolean>;
}

/** Returns null when the user's role or plan does not allow a decision. */
export function useRecallDecisions(product: Product): RecallDecisions | null {
  const { t } = useTranslation('recalls');
  const commit = useCommit();
  const capabilities = useActiveHome()?.capabilities;
  const rows = listProductRows(useHomeReader(), product);
  if (!capabilities?.canEdit || !capabilities.canReceiveRecalls) return null;

  return {
    confirmRecall: () =>
      commit(buildRecallConfirmation(rows), { undoMessage: t('decision.confirmed') }),
    dismissRecall: () =>
      commit(buildRecallDismissal(rows, product.recallNumbers), {
        undoMessage: t('decision.dismissed'),
      }),
    resetRecall: () => commit(buildRecallReset(rows)),
  };
}
