import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';

import type { MailMessage } from './mailMessage';

export type SectionKey = 'attention' | 'today' | 'yesterday' | 'week' | 'earlier';

export type MailboxEntry =
  | { type: 'header'; key: SectionKey }
  | { type: 'attention'; key: string; message: MailMessage }
  | { type: 'message'; key: string; message: MailMessage; isFirst: boolean; isLast: boolean };

const DAYS_PER_WEEK = 7;

function getSectionKey(message: MailMessage, today: CalendarDate): SectionKey {
  if (message.needsAttention) return 'attention';
  const ageInDays = countDaysBetween(toCalendarDate(Date.parse(message.receivedAt)), today);
  if (ageInDays <= 0) return 'today';
  if (ageInDays === 1) return 'yesterday';
  return ageInDays <= DAYS_PER_WEEK ? 'week' : 'earlier';
}

/** Adds section headers to `messages`, which are in the server's order and may repeat across pages. */
export function buildMailboxEntries(
  messages: readonly MailMessage[],
  today: CalendarDate,
): MailboxEntry[] {
  const sections = new Map<SectionKey, MailMessage[]>();
  for (const message of new Map(messages.map(entry => [entry.id, entry])).values()) {
    const key = getSectionKey(message, today);
    sections.set(key, [...(sections.get(key) ?? []), message]);
  }
  return [...sections].flatMap(([key, sectionMessages]): MailboxEntry[] => [
    { type: 'header', key },
    ...sectionMessages.map((message, index): MailboxEntry => {
      if (key === 'attention') return { type: 'attention', key: message.id, message };
      const isLast = index === sectionMessages.length - 1;
      return { type: 'message', key: message.id, message, isFirst: index === 0, isLast };
    }),
  ]);
}
