import type { ComponentType } from 'react';

import { BudgetTab } from '@/features/budget';
import { ChecklistTab } from '@/features/checklist';
import { ForecastScheduleTab } from '@/features/forecast';

export const PROJECT_TABS = {
  schedule: ForecastScheduleTab,
  checklist: ChecklistTab,
  budget: BudgetTab,
} satisfies Record<string, ComponentType<{ projectId: string }>>;

export type ProjectTabName = keyof typeof PROJECT_TABS;

export const PROJECT_TAB_NAMES = Object.keys(PROJECT_TABS) as ProjectTabName[];
