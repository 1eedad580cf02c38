import moment from 'moment';

import type { CalendarDate } from '@/shared/domain/calendarDate';

export interface SampleMail {
  subject: string;
  text: string;
}

export interface SampleOrder {
  vendor: string;
  orderNumber: string;
  itemNames: string[];
  arrivalDate?: CalendarDate | null;
  carrier?: string | null;
  trackingNumber?: string | null;
}

const NOTICES = {
  confirmation: {
    headline: 'is confirmed',
    opening: 'Thank you for your order. We will let you know when it ships.',
  },
  shipment: { headline: 'has shipped', opening: 'Good news: your order is on its way.' },
  delay: {
    headline: 'is delayed',
    opening: 'We are sorry: your order is taking longer than expected.',
  },
  delivery: { headline: 'was delivered', opening: 'Your order was left at the front door.' },
  cancellation: {
    headline: 'was cancelled',
    opening: 'This product is no longer made, so we have cancelled your order.',
  },
};

export type NoticeKind = keyof typeof NOTICES;

/** Builds a store's notice about `order`, forwarded inline as Gmail does it. */
export function buildForwardedNotice(kind: NoticeKind, order: SampleOrder): SampleMail {
  const { headline, opening } = NOTICES[kind];
  const subject = `Your order ${order.orderNumber} ${headline}`;
  const domain = `${order.vendor.toLowerCase().replace(/\W/g, '')}.example`;
  const lines = [
    '---------- Forwarded message ---------',
    `From: "${order.vendor}" <orders@${domain}>`,
    `Date: ${moment().format('ddd, D MMM YYYY HH:mm:ss ZZ')}`,
    `Subject: ${subject}`,
    opening,
    ...order.itemNames,
    order.carrier && `Carrier: ${order.carrier}`,
    order.trackingNumber && `Tracking number: ${order.trackingNumber}`,
    order.arrivalDate && `Estimated delivery: ${moment(order.arrivalDate).format('LL')}`,
  ];
  return { subject: `Fwd: ${subject}`, text: lines.filter(Boolean).join('\n') };
}

export const NEWSLETTER: SampleMail = {
  subject: 'New vanities have arrived: up to 40% off',
  text: 'Order by Friday and get free delivery. Unsubscribe',
};

export const EMPTY_SCAN: SampleMail = { subject: 'Fwd: Scan 0412', text: '' };
