import type { CalendarDate } from '@/shared/domain/calendarDate';
import { updateRow, type Change } from '@/shared/domain/changes';
import type { Expense, Item } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

import { readItemBalance } from '../domain/balances';
import { createItemDraft } from '../domain/expenseDraft';
import { buildSettlement } from './buildExpenseChanges';

export type PaymentChoice = 'full' | 'deposit' | 'later';

export interface PriceEntry {
  price: Milliunits | null;
  payment: PaymentChoice;
  deposit: Milliunits | null;
}

/** The item's only expense, if it paid the whole price. */
export function findFullPayment(reader: HomeReader, item: Item): Expense | undefined {
  const [expense, ...others] = reader.listRowsBy('expense', 'itemId', item.id);
  return others.length === 0 && expense?.amount === item.actualCost ? expense : undefined;
}

/** Sets the price and records its payment. Changing a price paid in full corrects that payment. */
export function buildPriceEntry(
  reader: HomeReader,
  item: Item,
  { price, payment, deposit }: PriceEntry,
  today: CalendarDate,
): Change[] {
  const priceChange = updateRow('item', item.id, { actualCost: price });
  if (!price || payment === 'later') return [priceChange];

  const fullPayment = findFullPayment(reader, item);
  if (fullPayment && payment === 'full') {
    return [priceChange, updateRow('expense', fullPayment.id, { amount: price })];
  }
  const amount = payment === 'full' ? price - readItemBalance(reader, item).paid : (deposit ?? 0);
  if (amount <= 0) return [priceChange];
  return [priceChange, ...buildSettlement(reader, item.id, createItemDraft(item, amount, today))];
}

/** Pays what remains on each item, dated on its order date where it has one. */
export function buildItemSettlements(
  reader: HomeReader,
  items: readonly Item[],
  today: CalendarDate,
): Change[] {
  return items.flatMap(item => {
    const { remaining } = readItemBalance(reader, item);
    const draft = createItemDraft(item, remaining, item.orderDate ?? today);
    return buildSettlement(reader, item.id, draft);
  });
}
