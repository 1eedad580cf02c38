import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';

import { openProject } from '../support/collaboration';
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
    user: { home: 'empty' },
    prepare: ({ home, getId }) =>
      home.commit([
        createRow('project', getId('project'), {
          name: 'Kitchen remodel',
          templateKey: 'kitchen',
          startDate: '2027-03-01',
        }),
      ]),
    async open({ page }) {
      await openActivity(page);
      await page.getByText('No changes yet').waitFor();
    },
  },
];
