import type { Page } from '@playwright/test';

import { createRow, type Change } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { toMilliunits } from '@/shared/domain/money';

/** Starts on the dashboard. */
export async function openBudget(page: Page, projectName = 'Kitchen remodel'): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${projectName}(?! is | has )`) })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Budget' }).click();
}

export function buildExpenseCreation(projectId: string, amount: number): Change {
  return createRow('expense', createId(), {
    projectId,
    kind: 'other',
    description: 'Structural repair',
    amount: toMilliunits(amount),
    date: '2027-01-04',
  });
}

export function buildSecondProject(projectId: string): Change {
  const fields = { name: 'Guest bathroom', startDate: '2027-06-01' };
  return createRow('project', projectId, { ...fields, templateKey: 'bathroom' });
}
