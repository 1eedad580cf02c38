import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Expense, Item, LaborEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

import { readItemBalance, readLaborBalance } from './balances';
import { isLaborKind, toItemCategory } from './categories';

export type ExpenseLinks = Pick<Expense, 'itemId' | 'laborEntryId'>;

export type ExpenseDraft = Omit<Expense, 'id' | 'homeId' | 'revision' | 'timestamps' | 'deletedAt'>;

export function createBlankDraft(projectId: string, date: CalendarDate): ExpenseDraft {
  return {
    projectId,
    date,
    kind: 'material',
    category: 'other',
    description: '',
    amount: 0,
    itemId: null,
    professionalId: null,
    laborEntryId: null,
    laborPaymentId: null,
    receiptFileId: null,
  };
}

/** The name and category are copied, so that they outlast the item's deletion. */
export function createItemDraft(item: Item, amount: Milliunits, date: CalendarDate): ExpenseDraft {
  const { id: itemId, name: description, category } = item;
  return { ...createBlankDraft(item.projectId, date), itemId, description, category, amount };
}

export function createLaborDraft(
  entry: LaborEntry,
  amount: Milliunits,
  date: CalendarDate,
): ExpenseDraft {
  return {
    ...createBlankDraft(entry.projectId, date),
    kind: 'labor',
    category: 'labor',
    description: entry.name,
    laborEntryId: entry.id,
    professionalId: entry.professionalId,
    amount,
  };
}

export function copyDraft(expense: Expense): ExpenseDraft {
  const { projectId, date, kind, category, description, amount } = expense;
  const { itemId, professionalId, laborEntryId, laborPaymentId, receiptFileId } = expense;
  const links = { itemId, professionalId, laborEntryId, laborPaymentId, receiptFileId };
  return { projectId, date, kind, category, description, amount, ...links };
}

/** A refund names no labor payment, because it must not make that payment due again. */
export function createRefundDraft(expense: Expense, date: CalendarDate): ExpenseDraft {
  return { ...copyDraft(expense), date, amount: 0, laborPaymentId: null, receiptFileId: null };
}

/** Drops the links that do not apply to the draft's kind. */
export function normalizeDraft(draft: ExpenseDraft): ExpenseDraft {
  if (isLaborKind(draft.kind)) return { ...draft, category: 'labor', itemId: null };
  const category = toItemCategory(draft.category);
  return { ...draft, category, professionalId: null, laborEntryId: null, laborPaymentId: null };
}

export function findLinkedRows(
  reader: HomeReader,
  { itemId, laborEntryId }: ExpenseLinks,
): { item?: Item; entry?: LaborEntry } {
  return {
    item: itemId ? reader.getRow('item', itemId) : undefined,
    entry: laborEntryId ? reader.getRow('laborEntry', laborEntryId) : undefined,
  };
}

/** The net amount paid for the linked item or labor entry, or undefined without a link. */
export function readLinkedPaid(reader: HomeReader, links: ExpenseLinks): Milliunits | undefined {
  const { item, entry } = findLinkedRows(reader, links);
  if (item) return readItemBalance(reader, item).paid;
  return entry && readLaborBalance(reader, entry).paid;
}

/** Newest first. Within a day, the expense whose amount was entered last comes first. */
export function sortExpenses(expenses: readonly Expense[]): Expense[] {
  return [...expenses].sort((first, second) => {
    if (first.date !== second.date) return first.date < second.date ? 1 : -1;
    return (second.timestamps.amount ?? 0) - (first.timestamps.amount ?? 0);
  });
}
