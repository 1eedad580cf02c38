import { useEffect, useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices, useToday } from '@/shared/ports';
import { useApi, useIsOnline } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { buildMailboxEntries, type MailboxEntry } from '../domain/messageSections';
import { useMailboxSummary, useMessagePages } from './useMailboxQueries';
import { useMailboxRequest } from './useMailboxRequest';

const SUBTITLE_INTERVAL_MS = 60_000;

export interface MailboxViewModel {
  /** Undefined until both the address and the first page are known. */
  mailbox: Schemas['MailboxSummary'] | undefined;
  entries: MailboxEntry[];
  subtitle: string | undefined;
  hasFailed: boolean;
  isOnline: boolean;
  isLoadingMore: boolean;
  refresh: () => Promise<unknown>;
  loadMore: () => void;
  copyAddress: () => Promise<void>;
  replaceAddress: () => Promise<void>;
}

function useUpdatedText(updatedAt: number): string | undefined {
  const { t } = useTranslation('mailbox');
  const formatters = useFormatters();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, SUBTITLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  if (updatedAt === 0) return undefined;
  // TanStack Query stamps `updatedAt` with the system clock, not the clock port.
  const time = formatters.elapsedTime(updatedAt, Date.now());
  return t('updated', { time });
}

export function useMailboxScreen(): MailboxViewModel {
  const { t } = useTranslation(['mailbox', 'common']);
  const { clipboard, dialogs } = useServices();
  const api = useApi();
  const { send } = useMailboxRequest();
  const summary = useMailboxSummary();
  const pages = useMessagePages();
  const today = useToday();
  const isOnline = useIsOnline();
  const entries = useMemo(
    () => buildMailboxEntries(pages.data?.pages.flatMap(page => page.messages) ?? [], today),
    [pages.data, today],
  );

  return {
    mailbox: pages.data && summary.data,
    entries,
    subtitle: useUpdatedText(pages.dataUpdatedAt),
    hasFailed: summary.isError || pages.isError,
    isOnline,
    isLoadingMore: pages.isFetchingNextPage,
    refresh: () => Promise.all([summary.refetch(), pages.refetch()]),

    loadMore() {
      if (pages.hasNextPage && !pages.isFetching && !pages.isError) void pages.fetchNextPage();
    },

    copyAddress: () =>
      clipboard.setText(summary.data?.address ?? '').then(
        () => showToast({ message: t('address.copied') }),
        () => showToast({ message: t('address.copyFailed'), isError: true }),
      ),

    async replaceAddress() {
      const isConfirmed = await dialogs.confirm({
        title: t('address.replaceTitle'),
        message: t('address.replaceMessage'),
        confirmLabel: t('address.replaceConfirm'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      });
      if (isConfirmed && (await send(() => api.post('/mailbox/replace-address')))) {
        showToast({ message: t('address.replaced') });
      }
    },
  };
}
