import { createId } from '@/shared/domain/ids';

import { createTestApi, TEST_EMAIL } from '../../../../dev/testing';
import type { MailMessage } from '../domain/mailMessage';

export const ADDRESS = 'k7m2q9xw4t8rz@in.newel.example';

export function buildMessage(fields: Partial<MailMessage> = {}): MailMessage {
  return {
    id: createId(),
    receivedAt: '2027-01-11T12:00:00',
    sentAt: null,
    senderAddress: TEST_EMAIL,
    subject: 'Your order has shipped',
    parseStatus: 'unmatched',
    outcome: 'no_match',
    needsAttention: false,
    extracted: {
      vendor: 'Harbor Plumbing',
      orderNumber: 'HP-30412',
      status: 'shipped',
      trackingNumber: null,
      carrier: null,
      deliveryEstimate: null,
    },
    items: [],
    suggestions: [],
    ...fields,
  };
}

export function createMailboxApi(
  messages: MailMessage[],
  options?: Parameters<typeof createTestApi>[0],
): ReturnType<typeof createTestApi> {
  const api = createTestApi(options);
  api.setRoute('GET /mailbox', () => ({
    address: ADDRESS,
    verifiedSender: TEST_EMAIL,
    attentionCount: messages.filter(message => message.needsAttention).length,
  }));
  api.setRoute('GET /mailbox/messages', () => ({ messages, nextOffset: null }));
  for (const message of messages) {
    api.setRoute(`GET /mailbox/messages/${message.id}`, () => ({ ...message, text: 'Hello' }));
  }
  return api;
}
