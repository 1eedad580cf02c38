import { ITEM_CATEGORIES } from '@/features/checklist';
import type { Expense, ExpenseKind, ItemCategory } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

export type CostCategory = ItemCategory | 'labor';

export const EXPENSE_KINDS = [
  'material',
  'labor',
  'contractor',
  'other',
] as const satisfies readonly ExpenseKind[];

export function isLaborKind(kind: ExpenseKind): boolean {
  return kind === 'labor' || kind === 'contractor';
}

/** `Expense.category` is free text on the server, so an unknown value counts as `other`. */
export function toItemCategory(text: string): ItemCategory {
  return ITEM_CATEGORIES.find(category => category === text) ?? 'other';
}

/** A linked item's current category takes precedence over the expense's own. */
export function getExpenseCategory(reader: HomeReader, expense: Expense): CostCategory {
  const item = expense.itemId ? reader.getRow('item', expense.itemId) : undefined;
  if (item) return item.category;
  return isLaborKind(expense.kind) ? 'labor' : toItemCategory(expense.category);
}
