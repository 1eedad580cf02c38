import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { PLAN_LIMIT_STATUS, useSyncEngine, type BlockedGroup } from '@/shared/sync';
import { showToast } from '@/shared/ui';

export interface FailureActions {
  reason: string;
  retryEdit: () => void;
  discardEdit: () => Promise<void>;
}

export function useFailureActions({ cause, dependants }: BlockedGroup): FailureActions {
  const { t } = useTranslation(['syncStatus', 'common']);
  const { dialogs } = useServices();
  const engine = useSyncEngine();
  const showStorageError = (): void =>
    showToast({ message: t('common:saveFailed'), isError: true });

  const retry = useMutation({
    mutationFn: () => engine.retryFailure(cause.homeId, cause.id),
    onSuccess: isRefusedAgain => {
      if (isRefusedAgain) showToast({ message: t('stillRefused'), isError: true });
    },
    onError: showStorageError,
  });

  const reasonsByCode: Record<string, string> = t('reasons', { returnObjects: true });
  const isPlanLimit = cause.refusal?.status === PLAN_LIMIT_STATUS;

  return {
    reason:
      reasonsByCode[cause.refusal?.code ?? ''] ?? t(isPlanLimit ? 'reasons.plan' : 'reasons.other'),
    retryEdit: () => retry.mutate(),
    discardEdit: async () => {
      const isConfirmed = await dialogs.confirm({
        title: t('discardDialog.title'),
        message:
          dependants.length > 0
            ? t('discardDialog.messageWithHeld', { count: dependants.length })
            : t('discardDialog.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      });
      if (isConfirmed) await engine.discardFailure(cause.homeId, cause.id).catch(showStorageError);
    },
  };
}
