import type { Schemas } from '@/shared/api';
import { toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';

export type ActivityEntry = Schemas['ActivityListing'];
export type ActivityTopic = 'dates' | 'proposals' | 'orders' | 'money';
export type ValueType = 'date' | 'days' | 'status' | 'money' | 'percent' | 'none';

export interface ActivityDay {
  date: CalendarDate;
  entries: ActivityEntry[];
}

export const KIND_TRAITS: Record<
  ActivityEntry['kind'],
  { topic: ActivityTopic; valueType: ValueType }
> = {
  project_start: { topic: 'dates', valueType: 'date' },
  phase_added: { topic: 'dates', valueType: 'days' },
  phase_removed: { topic: 'dates', valueType: 'none' },
  phase_order: { topic: 'dates', valueType: 'none' },
  phase_duration: { topic: 'dates', valueType: 'days' },
  phase_lag: { topic: 'dates', valueType: 'days' },
  proposal_pending: { topic: 'proposals', valueType: 'date' },
  proposal_approved: { topic: 'proposals', valueType: 'date' },
  proposal_rejected: { topic: 'proposals', valueType: 'date' },
  proposal_withdrawn: { topic: 'proposals', valueType: 'date' },
  item_status: { topic: 'orders', valueType: 'status' },
  item_delivery: { topic: 'orders', valueType: 'date' },
  item_lead_time: { topic: 'orders', valueType: 'days' },
  item_estimate: { topic: 'money', valueType: 'money' },
  item_price: { topic: 'money', valueType: 'money' },
  budget_total: { topic: 'money', valueType: 'money' },
  budget_contingency: { topic: 'money', valueType: 'percent' },
  expense_added: { topic: 'money', valueType: 'money' },
  expense_removed: { topic: 'money', valueType: 'money' },
  expense_amount: { topic: 'money', valueType: 'money' },
  labor_added: { topic: 'money', valueType: 'money' },
  labor_removed: { topic: 'money', valueType: 'money' },
  labor_amount: { topic: 'money', valueType: 'money' },
};

/** Groups `entries`, which are newest first, by their day in the device's time zone. */
export function groupByDay(entries: readonly ActivityEntry[]): ActivityDay[] {
  const entriesByDate = new Map<CalendarDate, ActivityEntry[]>();
  for (const entry of entries) {
    const date = toCalendarDate(Date.parse(entry.createdAt));
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return [...entriesByDate].map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}
