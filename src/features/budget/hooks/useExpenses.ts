import { useMemo } from 'react';

import type { Expense } from '@/shared/domain/entities';
import { useHomeReader } from '@/shared/sync';

import { getExpenseCategory, type CostCategory } from '../domain/categories';
import { sortExpenses } from '../domain/expenseDraft';

/** The project's expenses, newest first, limited to `category` if it is given. */
export function useExpenses(projectId: string, category?: CostCategory): Expense[] {
  const reader = useHomeReader();
  return useMemo(
    () =>
      sortExpenses(reader.listRowsBy('expense', 'projectId', projectId)).filter(
        expense => !category || getExpenseCategory(reader, expense) === category,
      ),
    [category, projectId, reader],
  );
}
