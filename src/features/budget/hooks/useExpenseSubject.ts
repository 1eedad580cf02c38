import { useState } from 'react';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Expense } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';
import { useToday } from '@/shared/ports';
import { useHomeReader } from '@/shared/sync';

import { readItemBalance } from '../domain/balances';
import {
  copyDraft,
  createBlankDraft,
  createItemDraft,
  createLaborDraft,
  createRefundDraft,
  findLinkedRows,
  readLinkedPaid,
  type ExpenseDraft,
} from '../domain/expenseDraft';

export type ExpenseEditorParams =
  | { projectId: string; itemId?: string; laborEntryId?: string }
  | { expenseId: string }
  | { refundedExpenseId: string };

export interface ExpenseSubject {
  draft: ExpenseDraft;
  /** The stored expense, as it was when the editor opened. Undefined for a new one. */
  expense?: Expense;
  isRefund: boolean;
  /** The most that can be refunded, where that is known. */
  maxAmount?: Milliunits;
}

function readSubject(
  reader: HomeReader,
  params: ExpenseEditorParams,
  today: CalendarDate,
): ExpenseSubject | null {
  if ('expenseId' in params) {
    const expense = reader.getRow('expense', params.expenseId);
    if (!expense) return null;
    const isRefund = expense.amount < 0;
    const paid = isRefund ? readLinkedPaid(reader, expense) : undefined;
    const maxAmount = paid === undefined ? undefined : paid - expense.amount;
    return { draft: copyDraft(expense), expense, isRefund, maxAmount };
  }
  if ('refundedExpenseId' in params) {
    const refunded = reader.getRow('expense', params.refundedExpenseId);
    if (!refunded) return null;
    const maxAmount = readLinkedPaid(reader, refunded) ?? refunded.amount;
    return { draft: createRefundDraft(refunded, today), isRefund: true, maxAmount };
  }
  const { projectId, itemId = null, laborEntryId = null } = params;
  const { item, entry } = findLinkedRows(reader, { itemId, laborEntryId });
  if (item) {
    const draft = createItemDraft(item, readItemBalance(reader, item).remaining, today);
    return { draft, isRefund: false };
  }
  const draft = entry ? createLaborDraft(entry, 0, today) : createBlankDraft(projectId, today);
  return { draft, isRefund: false };
}

/** Reads the editor's starting values once, so that a pull cannot replace what is being typed. */
export function useExpenseSubject(params: ExpenseEditorParams): ExpenseSubject | null {
  const reader = useHomeReader();
  const today = useToday();
  const [subject] = useState(() => readSubject(reader, params, today));
  return subject;
}
