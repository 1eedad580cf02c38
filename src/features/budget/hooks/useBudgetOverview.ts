import { useMemo } from 'react';

import { isProjectOpen } from '@/features/schedule';
import type { Expense, Item, Project } from '@/shared/domain/entities';
import { useHomeReader } from '@/shared/sync';

import { listUnpaidPricedItems } from '../domain/balances';
import { sortExpenses } from '../domain/expenseDraft';
import { listScheduledPayments, type ScheduledPayment } from '../domain/laborPayments';
import { computeProjectCosts, type ProjectCosts } from '../domain/projectCosts';
import { computeSpread, type SpreadShare } from '../domain/spread';
import { useCanEditBudget } from './useCanEditBudget';

export interface BudgetOverview {
  state: 'locked' | 'empty' | 'readOnly' | 'editable';
  costs: ProjectCosts;
  expenses: Expense[];
  upcomingPayments: ScheduledPayment[];
  unpaidPricedItems: Item[];
  spreadShares: SpreadShare[];
}

export function useBudgetOverview(project: Project): BudgetOverview {
  const reader = useHomeReader();
  const canEdit = useCanEditBudget(project.id);

  return useMemo(() => {
    const costs = computeProjectCosts(reader, project.id);
    const expenses = sortExpenses(reader.listRowsBy('expense', 'projectId', project.id));
    const laborEntries = reader.listRowsBy('laborEntry', 'projectId', project.id);
    const hasBudgetData = project.budgetTotal > 0 || expenses.length + laborEntries.length > 0;
    const getState = (): BudgetOverview['state'] => {
      if (!canEdit) return hasBudgetData ? 'readOnly' : 'locked';
      return hasBudgetData || costs.forecast > 0 ? 'editable' : 'empty';
    };
    return {
      state: getState(),
      costs,
      expenses,
      upcomingPayments: listScheduledPayments(reader, project).filter(
        ({ remaining }) => remaining > 0,
      ),
      unpaidPricedItems: canEdit ? listUnpaidPricedItems(reader, project.id) : [],
      spreadShares: canEdit && isProjectOpen(project) ? computeSpread(reader, project) : [],
    };
  }, [canEdit, project, reader]);
}
