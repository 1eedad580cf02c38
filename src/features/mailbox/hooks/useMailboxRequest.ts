import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, hasErrorStatus, useRequestFailureText } from '@/shared/api';
import { showToast } from '@/shared/ui';

import { MAILBOX_KEY } from './useMailboxQueries';

export interface MailboxRequest {
  isBusy: boolean;
  /** Refreshes the mailbox afterwards. A failure shows a toast and resolves to undefined. */
  send: <Result>(request: () => Promise<Result>) => Promise<Result | undefined>;
}

export function useMailboxRequest(): MailboxRequest {
  const { t } = useTranslation('mailbox');
  const queryClient = useQueryClient();
  const getFailureText = useRequestFailureText();

  function describeFailure(error: unknown): string {
    if (hasErrorCode(error, 'item_unavailable')) return t('actions.itemUnavailable');
    return hasErrorStatus(error, 409) ? t('actions.alreadyHandled') : getFailureText(error);
  }

  const { isPending, mutateAsync } = useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onError: error => showToast({ message: describeFailure(error), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: MAILBOX_KEY }),
  });

  return {
    isBusy: isPending,
    send: <Result>(request: () => Promise<Result>) =>
      (mutateAsync(request) as Promise<Result>).catch(() => undefined),
  };
}
