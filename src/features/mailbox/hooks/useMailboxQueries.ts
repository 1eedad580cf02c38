import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorStatus, type Schemas } from '@/shared/api';
import { useApi } from '@/shared/sync';

import type { MailMessage } from '../domain/mailMessage';

type MessagePages = InfiniteData<Schemas['MessagePage']>;

/** The server's live notice invalidates every query under this key. */
export const MAILBOX_KEY = ['mailbox'];
const PAGES_KEY = [...MAILBOX_KEY, 'pages'];

export function useMailboxSummary(): UseQueryResult<Schemas['MailboxSummary']> {
  const api = useApi();
  return useQuery({ queryKey: [...MAILBOX_KEY, 'summary'], queryFn: () => api.get('/mailbox') });
}

/** The number of messages that wait for the user's decision. */
export function useMailboxAttentionCount(): number {
  return useMailboxSummary().data?.attentionCount ?? 0;
}

export function useMessagePages(): UseInfiniteQueryResult<MessagePages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: PAGES_KEY,
    queryFn: ({ pageParam }) => api.get('/mailbox/messages', { query: { offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
  });
}

export interface MessageQuery {
  message: MailMessage | undefined;
  /** Undefined until it is fetched; the text is not stored on the device. */
  text: string | undefined;
  isMissing: boolean;
  hasFailed: boolean;
  refetch: () => void;
}

/** Falls back to the stored list's copy of the message, so that it opens at once and offline. */
export function useMessageQuery(messageId: string): MessageQuery {
  const api = useApi();
  const pages = useQueryClient().getQueryData<MessagePages>(PAGES_KEY)?.pages;
  const { data, error, refetch } = useQuery({
    queryKey: [...MAILBOX_KEY, 'message', messageId],
    queryFn: () => api.get('/mailbox/messages/{message_id}', { path: { message_id: messageId } }),
    meta: { isPersisted: false },
  });
  return {
    message: data ?? pages?.flatMap(page => page.messages).find(({ id }) => id === messageId),
    text: data?.text,
    isMissing: hasErrorStatus(error, 404),
    hasFailed: error !== null,
    refetch,
  };
}
