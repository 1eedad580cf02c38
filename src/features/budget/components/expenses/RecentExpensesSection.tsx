import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/shared/domain/entities';
import { CardList, Section } from '@/shared/ui';

import type { CostCategory } from '../../domain/categories';
import { ExpenseRow } from './ExpenseRow';

const MAX_ROW_COUNT = 5;

interface RecentExpensesSectionProps {
  projectId: string;
  /** Limits the full list that "See all" opens. */
  category?: CostCategory;
  /** Newest first. */
  expenses: readonly Expense[];
}

export function RecentExpensesSection({
  expenses,
  ...listParams
}: RecentExpensesSectionProps): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  if (expenses.length === 0) return null;

  const seeAllAction = {
    label: t('common:seeAll'),
    accessibilityLabel: t('expense.seeAll'),
    onPress: () => navigation.navigate('Expenses', listParams),
  };
  return (
    <Section
      title={t('expense.title')}
      action={expenses.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <CardList>
        {expenses.slice(0, MAX_ROW_COUNT).map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </CardList>
    </Section>
  );
}
