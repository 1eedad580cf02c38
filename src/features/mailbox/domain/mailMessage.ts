import type { Schemas } from '@/shared/api';

export type MailMessage = Schemas['MessageSummary'];
export type MailOutcome = MailMessage['outcome'];
export type MatchedItem = MailMessage['items'][number];
export type ItemFieldChange = MatchedItem['changes'][number];
export type SuggestedItem = MailMessage['suggestions'][number];

const ASSIGNABLE_OUTCOMES: readonly MailOutcome[] = ['no_match', 'other_sender', 'undone'];

export function hasOrderDetails({ extracted }: MailMessage): boolean {
  return extracted.status !== null || extracted.orderNumber !== null;
}

export function canAssignMessage(message: MailMessage): boolean {
  return ASSIGNABLE_OUTCOMES.includes(message.outcome) && hasOrderDetails(message);
}

export function canUndoMessage(message: MailMessage): boolean {
  return message.parseStatus === 'matched';
}
