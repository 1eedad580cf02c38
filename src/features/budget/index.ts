import { BudgetCategoryScreen } from './screens/BudgetCategoryScreen';
import { ExpenseEditorScreen } from './screens/ExpenseEditorScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { LaborEntryScreen } from './screens/LaborEntryScreen';

export { BudgetAlertBanners } from './components/BudgetAlertBanner';
export { ItemCostSection } from './components/item/ItemCostSection';
export { UpcomingPaymentsSection } from './components/labor/PaymentsSection';
export { BudgetTab } from './components/overview/BudgetTab';
export { ProjectBudgetBar } from './components/ProjectBudgetBar';
export { listUpcomingPayments } from './domain/laborPayments';
export { computeProjectCosts } from './domain/projectCosts';
export { useBudgetAlerts } from './hooks/useBudgetAlerts';
export { default as budgetStrings } from './locales/en.json';

export const budgetRoutes = {
  BudgetCategory: BudgetCategoryScreen,
  ExpenseEditor: ExpenseEditorScreen,
  Expenses: ExpensesScreen,
  LaborEntry: LaborEntryScreen,
};
