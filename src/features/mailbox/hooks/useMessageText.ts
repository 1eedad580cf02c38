import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';

import type { ItemFieldChange, MailMessage } from '../domain/mailMessage';
import type strings from '../locales/en.json';

type StatusKey = keyof typeof strings.status;

export interface MessageText {
  getTitle: (message: MailMessage) => string;
  getSummary: (message: MailMessage) => string;
  formatValue: (field: ItemFieldChange['field'], value: string) => string;
}

export function useMessageText(): MessageText {
  const { t } = useTranslation('mailbox');
  const formatters = useFormatters();
  const today = useToday();

  function describeOrder({ extracted, sentAt, receivedAt }: MailMessage): string {
    const { status, deliveryEstimate, orderNumber } = extracted;
    if (status === null) return t('summary.order', { number: orderNumber });
    if (status === 'delivered') {
      const day = formatters.relativeDay(toCalendarDate(Date.parse(sentAt ?? receivedAt)));
      return t('summary.deliveredOn', { day });
    }
    if (deliveryEstimate === null) return t(`status.${status}`);
    return t(deliveryEstimate < today ? 'summary.statusAndDue' : 'summary.statusAndArrival', {
      status: t(`status.${status}`),
      day: formatters.relativeDay(deliveryEstimate),
    });
  }

  return {
    getTitle({ items: [firstItem, ...otherItems], extracted, subject, outcome }) {
      if (firstItem === undefined) {
        if (outcome === 'pending') return t('newMessage');
        return extracted.vendor ?? (subject || t('noSubject'));
      }
      if (otherItems.length === 0) return firstItem.name;
      return t('itemAndMore', { name: firstItem.name, count: otherItems.length });
    },

    getSummary(message) {
      const { outcome, senderAddress } = message;
      if (outcome === 'updated' || outcome === 'no_match') return describeOrder(message);
      return t(`summary.${outcome}`, { sender: senderAddress });
    },

    formatValue(field, value) {
      if (field === 'status') return t(`status.${value as StatusKey}`);
      return field === 'orderDate' || field === 'deliveryEstimate' ? formatters.date(value) : value;
    },
  };
}
