import type { ComponentType } from 'react';

import { BudgetTab } from '@/features/budget';
import { ChecklistTab } from '@/features/checklist';
import { FilesTab } from '@/features/files';
import { NotesTab } from '@/features/notes';

import { ProjectScheduleTab } from './ProjectScheduleTab';
import { ProjectTodosTab } from './ProjectTodosTab';

export const PROJECT_TABS = {
  schedule: ProjectScheduleTab,
  checklist: ChecklistTab,
  budget: BudgetTab,
  todos: ProjectTodosTab,
  notes: NotesTab,
  files: FilesTab,
} satisfies Record<string, ComponentType<{ projectId: string }>>;

export type ProjectTabName = keyof typeof PROJECT_TABS;

export const PROJECT_TAB_NAMES = Object.keys(PROJECT_TABS) as ProjectTabName[];
