import { buildProjectAssignment } from '@/features/professionals';
import {
  createRow,
  deleteRow,
  updateChangedFields,
  updateRow,
  type Change,
} from '@/shared/domain/changes';
import type { Expense } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { createId, deriveId } from '@/shared/domain/ids';
import type { Milliunits } from '@/shared/domain/money';

import { readItemBalance } from '../domain/balances';
import { findLinkedRows, type ExpenseDraft, type ExpenseLinks } from '../domain/expenseDraft';

function getRefundAmount(expense: Pick<Expense, 'amount'> | undefined): Milliunits {
  return Math.max(0, -(expense?.amount ?? 0));
}

/** Lowers the linked price or labor estimate, so that a refund does not become "still to pay". */
function buildCostReduction(reader: HomeReader, links: ExpenseLinks, amount: number): Change[] {
  if (amount === 0) return [];
  const { item, entry } = findLinkedRows(reader, links);
  if (item) {
    const price = item.actualCost ?? Math.max(item.estCost, readItemBalance(reader, item).paid);
    return [updateRow('item', item.id, { actualCost: Math.max(0, price - amount) })];
  }
  if (!entry || entry.estimate === 0) return [];
  return [updateRow('laborEntry', entry.id, { estimate: Math.max(0, entry.estimate - amount) })];
}

/** Creates an expense, or updates `expense`. A negative `draft.amount` is a refund. */
export function buildExpenseSave(
  reader: HomeReader,
  draft: ExpenseDraft,
  expense?: Expense,
): Change[] {
  return [
    expense
      ? updateChangedFields('expense', expense, draft)
      : createRow('expense', createId(), draft),
    ...buildCostReduction(reader, draft, getRefundAmount(draft) - getRefundAmount(expense)),
    ...buildProjectAssignment(reader, draft.professionalId, draft.projectId),
  ];
}

/** Deleting a refund raises the price again. */
export function buildExpenseDeletion(reader: HomeReader, expense: Expense): Change[] {
  return [
    deleteRow('expense', expense.id),
    ...buildCostReduction(reader, expense, -getRefundAmount(expense)),
  ];
}

/** The first id in the series of `sourceId` that no current expense has. */
function deriveSettlementId(reader: HomeReader, sourceId: string): string {
  let id = deriveId('settlement', sourceId);
  while (reader.getRow('expense', id)) id = deriveId('settlement', id);
  return id;
}

/**
 * Records an expense that settles the item or labor payment `sourceId`. Its id derives from
 * `sourceId`, so two devices that both mark it paid while offline record one expense.
 */
export function buildSettlement(
  reader: HomeReader,
  sourceId: string,
  draft: ExpenseDraft,
): Change[] {
  const id = deriveSettlementId(reader, sourceId);
  // The create has no effect on a settlement that was deleted; the update restores that one.
  return [createRow('expense', id, draft), updateRow('expense', id, { ...draft, deletedAt: null })];
}
