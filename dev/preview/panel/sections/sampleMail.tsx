import { useMutation, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useState, type ReactElement } from 'react';

import { addDays, toCalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';
import { SessionStore } from '@/shared/session/sessionStore';

import { createHttpClient } from '../../../accounts/devApi';
import { HomeClient } from '../../../accounts/homeClient';
import { sendToMailbox } from '../../../mail/mailboxClient';
import { buildForwardedNotice, EMPTY_SCAN, NEWSLETTER } from '../../../mail/sampleMail';
import type { NoticeKind, SampleMail } from '../../../mail/sampleMail';
import type { PanelProps, PanelSection } from '../panelSection';

const LEAD_TIME_DAYS = 10;
const DELAY_DAYS = 14;

const NOTICE_LABELS: Record<NoticeKind, string> = {
  confirmation: 'Order confirmation',
  shipment: 'Shipping notice',
  delay: `Delay of ${DELAY_DAYS} days`,
  delivery: 'Delivery notice',
  cancellation: 'Cancellation',
};

async function openSession(
  services: PanelProps['services'],
): Promise<{ api: AxiosInstance; userId: string }> {
  const store = new SessionStore(services);
  await store.restore();
  const { session } = store.state.getState();
  if (session === null) throw new Error('Sign in first.');
  return { api: createHttpClient(services.apiUrl, session.token), userId: session.user.id };
}

async function listExpectedItems(services: PanelProps['services']): Promise<Item[]> {
  const { api, userId } = await openSession(services);
  const { data: homes } = await api.get<{ id: string }[]>('/homes');
  const readers = await Promise.all(
    homes.map(({ id }) => new HomeClient(api, { userId, homeId: id }).pullRows()),
  );
  return readers
    .flatMap(reader => reader.listRows('item'))
    .filter(item => item.status !== 'delivered' && item.status !== 'installed')
    .sort((first, second) => first.name.localeCompare(second.name));
}

function buildItemNotice(kind: NoticeKind, item: Item): SampleMail {
  const arrivalDate = item.deliveryEstimate ?? addDays(toCalendarDate(Date.now()), LEAD_TIME_DAYS);
  const digits = item.id.replace(/\D/g, '').padEnd(10, '0').slice(0, 10);
  return buildForwardedNotice(kind, {
    vendor: item.vendor ?? 'Millbrook Building Supply',
    orderNumber: item.orderNumber ?? `MB-${digits.slice(0, 6)}`,
    itemNames: [item.name],
    arrivalDate: kind === 'delay' ? addDays(arrivalDate, DELAY_DAYS) : arrivalDate,
    trackingNumber: item.trackingNumber ?? (kind === 'shipment' ? `1Z999AA1${digits}` : null),
  });
}

function SampleMailControls({ services }: PanelProps): ReactElement {
  const [itemId, setItemId] = useState('');
  const { data: items = [], refetch } = useQuery({
    queryKey: ['expectedItems'],
    queryFn: () => listExpectedItems(services),
  });
  const send = useMutation({
    mutationFn: async ({ mail, sender }: { mail: SampleMail; sender?: string }) =>
      sendToMailbox((await openSession(services)).api, mail, sender),
  });

  async function sendNotice(kind: NoticeKind, sender?: string): Promise<void> {
    const { data: currentItems = [] } = await refetch();
    const item = currentItems.find(({ id }) => id === itemId) ?? currentItems[0];
    if (item) send.mutate({ mail: buildItemNotice(kind, item), sender });
  }

  return (
    <>
      <label>
        About
        <select
          value={itemId}
          onFocus={() => refetch()}
          onChange={event => setItemId(event.target.value)}
        >
          {items.length === 0 && <option value="">No item is expected</option>}
          {items.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      {Object.entries(NOTICE_LABELS).map(([kind, label]) => (
        <button key={kind} onClick={() => sendNotice(kind as NoticeKind)}>
          {label}
        </button>
      ))}
      <button onClick={() => sendNotice('shipment', 'someone.else@example.com')}>
        Shipping notice from another sender
      </button>
      <button onClick={() => send.mutate({ mail: NEWSLETTER })}>Newsletter</button>
      <button onClick={() => send.mutate({ mail: EMPTY_SCAN })}>Unreadable message</button>
      {send.error && <p role="alert">{send.error.message}</p>}
    </>
  );
}

export const section: PanelSection = {
  title: 'Forward mail',
  order: 20,
  Content: SampleMailControls,
};
