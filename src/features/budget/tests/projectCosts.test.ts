import { deleteRow } from '@/shared/domain/changes';

import { buildRow } from '../../../../dev/testing/rows';
import { computeDonutArcs } from '../domain/donut';
import { buildExpense, buildItem, buildProject, computeCostsAfter, PROJECT_ID } from './fixtures';

describe('computeProjectCosts', () => {
  it('counts a price without an expense as still to pay, not as spent', () => {
    const costs = computeCostsAfter({ item: [buildItem({ actualCost: 500_000 })] });

    expect(costs).toMatchObject({ spent: 0, stillToPay: 500_000, notOrdered: 0 });
  });

  it('counts the estimate of an ordered item as still to pay', () => {
    const costs = computeCostsAfter({ item: [buildItem({ estCost: 80_000, status: 'ordered' })] });

    expect(costs).toMatchObject({ stillToPay: 80_000, notOrdered: 0 });
  });

  it('counts the estimate of any other item as not ordered', () => {
    const costs = computeCostsAfter({ item: [buildItem({ estCost: 80_000 })] });

    expect(costs).toMatchObject({ stillToPay: 0, notOrdered: 80_000, forecast: 80_000 });
  });

  it('leaves an item that was never ordered out of the cost of a completed project', () => {
    const project = buildProject(0, { status: 'completed', completedAt: '2026-12-01T12:00:00Z' });

    const costs = computeCostsAfter({ project: [project], item: [buildItem({ estCost: 80_000 })] });

    expect(costs.forecast).toBe(0);
  });

  it('does not let an overpaid item reduce what another still costs', () => {
    const overpaid = buildItem({ actualCost: 100_000 });
    const costs = computeCostsAfter({
      item: [overpaid, buildItem({ actualCost: 50_000 })],
      expense: [buildExpense(130, { itemId: overpaid.id })],
    });

    expect(costs.stillToPay).toBe(50_000);
  });

  it('subtracts labor expenses from their entry', () => {
    const entry = buildRow('laborEntry', { projectId: PROJECT_ID, estimate: 3_000_000 });
    const costs = computeCostsAfter({
      laborEntry: [entry],
      expense: [buildExpense(1000, { kind: 'contractor', laborEntryId: entry.id })],
    });

    expect(costs.categories).toEqual([
      {
        category: 'labor',
        estimate: 3_000_000,
        spent: 1_000_000,
        stillToPay: 2_000_000,
        notOrdered: 0,
      },
    ]);
  });

  it('keeps the expenses of a deleted item', () => {
    const item = buildItem({ actualCost: 100_000 });
    const rows = { item: [item], expense: [buildExpense(40, { itemId: item.id })] };

    const costs = computeCostsAfter(rows, () => [deleteRow('item', item.id)]);

    expect(costs).toMatchObject({ spent: 40_000, forecast: 40_000 });
  });

  it('files an expense under the current category of its item', () => {
    const item = buildItem({ category: 'tile' });
    const expense = buildExpense(40, { itemId: item.id, category: 'paint' });

    const { categories } = computeCostsAfter({ item: [item], expense: [expense] });

    expect(categories.map(({ category }) => category)).toEqual(['tile']);
  });

  it.each([
    ['USD', 0.1, 100_000],
    ['JPY', 333, 333_000_000],
    ['KWD', 1.005, 1_005_000],
  ])('sums 1,000 expenses exactly in %s', (_currency, amount, expectedMilliunits) => {
    const expenses = Array.from({ length: 1000 }, () => buildExpense(amount));

    expect(computeCostsAfter({ expense: expenses }).spent).toBe(expectedMilliunits);
  });
});

describe('computeDonutArcs', () => {
  it('places each arc after the previous one and skips a net refund', () => {
    expect(computeDonutArcs([25, -10, 50], 100)).toEqual([
      { index: 0, start: 0, length: 0.25 },
      { index: 2, start: 0.25, length: 0.5 },
    ]);
  });

  it('fills exactly one circle when spending exceeds the total', () => {
    expect(computeDonutArcs([150, 50], 100).map(({ length }) => length)).toEqual([0.75, 0.25]);
  });
});
