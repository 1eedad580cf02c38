import type { Page } from '@playwright/test';

import { openProject } from '../support/collaboration';
import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
import type { Scene } from '../support/scene';

async function openActivity(page: Page): Promise<void> {
  await openProject(page);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Activity' }).click();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isMain: true,
    async open({ page }) {
      await openActivity(page);
      await page.getByText(/^Proposed .* for Flooring/).waitFor();
    },
  },
  {
    name: 'empty',
    ...EMPTY_PROJECT_OPTIONS,
    async open({ page }) {
      await openActivity(page);
      await page.getByText('No changes yet').waitFor();
    },
  },
];
