import { updateRow, type Change } from '@/shared/domain/changes';
import type { Expense } from '@/shared/domain/entities';

/** Makes `fileId` the receipt of `expenseId` alone, or of no expense when that is null. */
export function buildExpenseLink(
  fileId: string,
  expenseId: string | null,
  expenses: readonly Expense[],
): Change[] {
  const removals = expenses
    .filter(expense => expense.receiptFileId === fileId && expense.id !== expenseId)
    .map(expense => updateRow('expense', expense.id, { receiptFileId: null }));
  return expenseId === null
    ? removals
    : [...removals, updateRow('expense', expenseId, { receiptFileId: fileId })];
}
