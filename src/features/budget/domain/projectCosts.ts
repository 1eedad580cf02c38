import { sumBy } from '@/shared/domain/decimal';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

import { isItemCommitted, readItemBalance, readLaborBalance } from './balances';
import { getExpenseCategory, type CostCategory } from './categories';

interface CostAmounts {
  /** Item and labor estimates, whatever was later agreed or paid. */
  estimate: Milliunits;
  /** The sum of expenses, and nothing else. */
  spent: Milliunits;
  /** What remains on priced or ordered items and on labor. */
  stillToPay: Milliunits;
  /** What remains on the estimates of the other items. Zero once the project is completed. */
  notOrdered: Milliunits;
}

export interface CategoryCosts extends CostAmounts {
  category: CostCategory;
}

export interface ProjectCosts extends CostAmounts {
  forecast: Milliunits;
  /** The categories that have any amount, by spending and then by estimate, largest first. */
  categories: CategoryCosts[];
}

const NO_AMOUNTS: CostAmounts = { estimate: 0, spent: 0, stillToPay: 0, notOrdered: 0 };

export function computeForecast({ spent, stillToPay, notOrdered }: CostAmounts): Milliunits {
  return spent + stillToPay + notOrdered;
}

export function getCategoryCosts(costs: ProjectCosts, category: CostCategory): CategoryCosts {
  return costs.categories.find(entry => entry.category === category) ?? { category, ...NO_AMOUNTS };
}

function listCategoryCosts(reader: HomeReader, projectId: string): CategoryCosts[] {
  const isCompleted = Boolean(reader.getRow('project', projectId)?.completedAt);
  const costsByCategory = new Map<CostCategory, CategoryCosts>();
  const addAmount = (category: CostCategory, name: keyof CostAmounts, amount: number): void => {
    if (amount === 0) return;
    const costs = costsByCategory.get(category) ?? { category, ...NO_AMOUNTS };
    costs[name] += amount;
    costsByCategory.set(category, costs);
  };

  for (const expense of reader.listRowsBy('expense', 'projectId', projectId)) {
    addAmount(getExpenseCategory(reader, expense), 'spent', expense.amount);
  }
  for (const item of reader.listRowsBy('item', 'projectId', projectId)) {
    const { remaining } = readItemBalance(reader, item);
    addAmount(item.category, 'estimate', item.estCost);
    if (isItemCommitted(item)) addAmount(item.category, 'stillToPay', remaining);
    else if (!isCompleted) addAmount(item.category, 'notOrdered', remaining);
  }
  for (const entry of reader.listRowsBy('laborEntry', 'projectId', projectId)) {
    addAmount('labor', 'estimate', entry.estimate);
    addAmount('labor', 'stillToPay', readLaborBalance(reader, entry).remaining);
  }
  return [...costsByCategory.values()].sort(
    (first, second) =>
      second.spent - first.spent ||
      second.estimate - first.estimate ||
      (first.category < second.category ? -1 : 1),
  );
}

/** The one source of a project's totals, for the dashboard, the chart, alerts and Records. */
export function computeProjectCosts(reader: HomeReader, projectId: string): ProjectCosts {
  const categories = listCategoryCosts(reader, projectId);
  const totals = {
    estimate: sumBy(categories, costs => costs.estimate),
    spent: sumBy(categories, costs => costs.spent),
    stillToPay: sumBy(categories, costs => costs.stillToPay),
    notOrdered: sumBy(categories, costs => costs.notOrdered),
  };
  return { ...totals, forecast: computeForecast(totals), categories };
}
