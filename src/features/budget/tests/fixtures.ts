import type { Change } from '@/shared/domain/changes';
import type { EntityRows, Expense, Item, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { toMilliunits } from '@/shared/domain/money';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { computeProjectCosts, type ProjectCosts } from '../domain/projectCosts';

export const PROJECT_ID = '00000000-0000-4000-8000-0000000000a1';
export const TODAY = '2026-10-01';

export function buildProject(total: number, fields: Partial<Project> = {}): Project {
  return buildRow('project', { id: PROJECT_ID, budgetTotal: toMilliunits(total), ...fields });
}

export function buildItem(fields: Partial<Item> = {}): Item {
  return buildRow('item', { projectId: PROJECT_ID, ...fields });
}

export function buildExpense(amount: number, fields: Partial<Expense> = {}): Expense {
  return buildRow('expense', { projectId: PROJECT_ID, amount: toMilliunits(amount), ...fields });
}

/** The costs of `rows` after each step, where a step sees the result of the earlier ones. */
export function computeCostsAfter(
  rows: EntityRows,
  ...steps: ((reader: HomeReader) => Change[])[]
): ProjectCosts {
  const changes: Change[] = [];
  steps.forEach(buildChanges => changes.push(...buildChanges(createHomeReader(rows, changes))));
  return computeProjectCosts(createHomeReader(rows, changes), PROJECT_ID);
}
