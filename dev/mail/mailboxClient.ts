import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/shared/api';

import type { SampleMail } from './sampleMail';

const POLL_INTERVAL_MS = 25;
const PROCESSING_TIMEOUT_MS = 60_000;

/** Sends `mail` over SMTP to the mailbox of `api`'s user, by default from their own address. */
export async function sendToMailbox(
  api: AxiosInstance,
  mail: SampleMail,
  sender?: string,
): Promise<void> {
  const { data: mailbox } = await api.get<Schemas['MailboxSummary']>('/mailbox');
  await api.post('/dev/inbound-mail', {
    ...mail,
    sender: sender ?? mailbox.verifiedSender,
    recipient: mailbox.address,
  });
}

/** Resolves once the worker has finished every message on the mailbox's first page. */
export async function waitUntilProcessed(api: AxiosInstance): Promise<void> {
  const deadline = Date.now() + PROCESSING_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { data: page } = await api.get<Schemas['MessagePage']>('/mailbox/messages');
    if (page.messages.every(message => message.parseStatus !== 'pending')) return;
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`A message is still pending after ${PROCESSING_TIMEOUT_MS} ms`);
}
