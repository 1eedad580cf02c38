import { deleteRow, type Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';

import { createHomeReader } from '../../../../dev/testing/rows';
import { buildExpenseDeletion, buildExpenseSave } from '../application/buildExpenseChanges';
import {
  buildItemSettlements,
  buildPriceEntry,
  type PriceEntry,
} from '../application/buildPriceChanges';
import { copyDraft, createRefundDraft } from '../domain/expenseDraft';
import { buildExpense, buildItem, computeCostsAfter, TODAY } from './fixtures';

describe('buildPriceEntry', () => {
  const item = buildItem();
  const enterPrice =
    (entry: Partial<PriceEntry>) =>
    (reader: HomeReader): Change[] =>
      buildPriceEntry(
        reader,
        reader.getRow('item', item.id)!,
        { price: 14_200_000, payment: 'full', deposit: null, ...entry },
        TODAY,
      );

  it.each([
    ['full', null, 14_200_000, 0],
    ['deposit', 7_100_000, 7_100_000, 7_100_000],
    ['later', null, 0, 14_200_000],
  ] as const)('splits $14,200 with payment "%s"', (payment, deposit, spent, stillToPay) => {
    const costs = computeCostsAfter({ item: [item] }, enterPrice({ payment, deposit }));

    expect(costs).toMatchObject({ spent, stillToPay });
  });

  it('pays only the remainder after a deposit', () => {
    const deposit = enterPrice({ payment: 'deposit', deposit: 7_100_000 });

    expect(computeCostsAfter({ item: [item] }, deposit, enterPrice({})).spent).toBe(14_200_000);
  });

  it('corrects the payment of a mistyped price', () => {
    const costs = computeCostsAfter(
      { item: [item] },
      enterPrice({}),
      enterPrice({ price: 142_000 }),
    );

    expect(costs.spent).toBe(142_000);
  });

  it('records a payment again after the first was deleted', () => {
    const deletePayments = (reader: HomeReader): Change[] =>
      reader.listRows('expense').map(({ id }) => deleteRow('expense', id));

    const costs = computeCostsAfter(
      { item: [item] },
      enterPrice({}),
      deletePayments,
      enterPrice({ price: 9_000_000 }),
    );

    expect(costs.spent).toBe(9_000_000);
  });
});

describe('refunds', () => {
  const item = buildItem({ actualCost: 1_000_000 });
  const payment = buildExpense(1000, { itemId: item.id });
  const rows = { item: [item], expense: [payment] };
  const addRefund = (reader: HomeReader): Change[] =>
    buildExpenseSave(reader, { ...createRefundDraft(payment, TODAY), amount: -200_000 });
  const getRefund = (reader: HomeReader) => reader.listRows('expense').find(row => row.amount < 0)!;

  it('leaves $800 spent and nothing to pay after $200 comes back on $1,000', () => {
    expect(computeCostsAfter(rows, addRefund)).toMatchObject({ spent: 800_000, stillToPay: 0 });
  });

  it('moves the price with an edited refund', () => {
    const costs = computeCostsAfter(rows, addRefund, reader => {
      const refund = getRefund(reader);
      return buildExpenseSave(reader, { ...copyDraft(refund), amount: -300_000 }, refund);
    });

    expect(costs).toMatchObject({ spent: 700_000, stillToPay: 0 });
  });

  it('restores the price when the refund is deleted', () => {
    const changes = addRefund(createHomeReader(rows));
    const reader = createHomeReader(rows, changes);

    changes.push(...buildExpenseDeletion(reader, getRefund(reader)));

    expect(createHomeReader(rows, changes).getRow('item', item.id)?.actualCost).toBe(1_000_000);
  });
});

describe('buildItemSettlements', () => {
  it('records one expense when two offline devices mark the same item paid', () => {
    const rows = { item: [buildItem({ actualCost: 250_000 })] };
    const markPaid = (): Change[] => buildItemSettlements(createHomeReader(rows), rows.item, TODAY);

    expect(computeCostsAfter(rows, markPaid, markPaid).spent).toBe(250_000);
  });

  it('records one expense when two offline devices pay the remainder after a deposit', () => {
    const item = buildItem({ actualCost: 250_000 });
    const rows = { item: [item] };
    const entry = { price: 250_000, payment: 'deposit', deposit: 100_000 } as const;
    const deposit = buildPriceEntry(createHomeReader(rows), item, entry, TODAY);
    const markPaid = (): Change[] =>
      buildItemSettlements(createHomeReader(rows, deposit), rows.item, TODAY);

    expect(computeCostsAfter(rows, () => deposit, markPaid, markPaid).spent).toBe(250_000);
  });
});
