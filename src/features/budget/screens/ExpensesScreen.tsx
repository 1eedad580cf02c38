import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { EmptyState, GroupedList, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { BudgetIllustration } from '../components/BudgetIllustration';
import { ExpenseRow } from '../components/expenses/ExpenseRow';
import type { CostCategory } from '../domain/categories';
import { useExpenses } from '../hooks/useExpenses';

export function ExpensesScreen({
  route,
}: StaticScreenProps<{ projectId: string; category?: CostCategory }>): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const expenses = useExpenses(route.params.projectId, route.params.category);
  return (
    <Screen>
      <StackHeader title={t('expense.title')} />
      {expenses.length > 0 ? (
        <GroupedList
          entries={expenses}
          getKey={expense => expense.id}
          getGroupTitle={expense => format.month(expense.date)}
          renderEntry={expense => <ExpenseRow expense={expense} />}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<BudgetIllustration />}
            title={t('expense.emptyTitle')}
            message={t('expense.emptyMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
