import { sumBy } from '@/shared/domain/decimal';
import type { Expense, Item, LaborEntry } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

export interface Balance {
  /** The price, or the estimate where there is none. */
  readonly cost: Milliunits;
  /** The sum of the linked expenses, refunds included. */
  readonly paid: Milliunits;
  /** Never below zero. */
  readonly remaining: Milliunits;
}

export function sumExpenses(expenses: readonly Expense[]): Milliunits {
  return sumBy(expenses, expense => expense.amount);
}

export function computeBalance(cost: Milliunits, expenses: readonly Expense[]): Balance {
  const paid = sumExpenses(expenses);
  return { cost, paid, remaining: Math.max(0, cost - paid) };
}

export function readItemBalance(reader: HomeReader, item: Item): Balance {
  const expenses = reader.listRowsBy('expense', 'itemId', item.id);
  return computeBalance(item.actualCost ?? item.estCost, expenses);
}

export function readLaborBalance(reader: HomeReader, entry: LaborEntry): Balance {
  return computeBalance(entry.estimate, reader.listRowsBy('expense', 'laborEntryId', entry.id));
}

/** True once the item is priced or ordered, which makes its remaining cost "still to pay". */
export function isItemCommitted(item: Item): boolean {
  return item.actualCost !== null || item.status !== 'to_order';
}

/** The priced items of `projectId` that have no expense, as pricing on the free plan leaves them. */
export function listUnpaidPricedItems(reader: HomeReader, projectId: string): Item[] {
  return reader
    .listRowsBy('item', 'projectId', projectId)
    .filter(
      item => item.actualCost && reader.listRowsBy('expense', 'itemId', item.id).length === 0,
    );
}
