import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MissingRowScreen } from '@/shared/ui';

import { ExpenseEditor } from '../components/expenses/ExpenseEditor';
import { useExpenseSubject, type ExpenseEditorParams } from '../hooks/useExpenseSubject';

export function ExpenseEditorScreen({ route }: StaticScreenProps<ExpenseEditorParams>): ReactNode {
  const subject = useExpenseSubject(route.params);
  return subject ? <ExpenseEditor subject={subject} /> : <MissingRowScreen />;
}
