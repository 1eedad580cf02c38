import type { Page } from '@playwright/test';

import { createRow, updateRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import { addEntry, openCompletion, openNewEntryForm, openRecords } from '../support/records';
import type { Scene } from '../support/scene';
import type { TestUser } from '../support/users';

async function finishKitchenPhases({ home, getId }: TestUser): Promise<void> {
  const phases = (await home.pullRows()).listRowsBy('phase', 'projectId', getId('project.kitchen'));
  await home.commit(phases.map(({ id }) => updateRow('phase', id, { status: 'done' })));
}

async function openEntry(page: Page, name: RegExp): Promise<void> {
  await openRecords(page);
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('heading', { name: 'Details' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'room',
    isMain: true,
    async open({ page }) {
      await openRecords(page);
      await page.getByText('No recall found').waitFor();
    },
  },
  {
    name: 'whole-home',
    async open({ page }) {
      await openRecords(page, 'Whole home');
      await page.getByText('Possible recall').waitFor();
    },
  },
  { name: 'empty', user: { home: 'empty' }, open: ({ page }) => openRecords(page) },
  { name: 'lapsed', user: { plan: 'lapsed' }, open: ({ page }) => openRecords(page) },
  {
    name: 'device-only',
    user: { plan: 'free', home: 'empty' },
    async open({ page }) {
      await openRecords(page);
      await addEntry(page, 'Appliance', { Name: 'Washer', Brand: 'Aldercrest' });
    },
  },
  {
    name: 'purchases',
    async open({ page }) {
      await openRecords(page);
      await page.getByRole('button', { name: /^All \d+ purchases/ }).click();
      await page.getByRole('button', { name: /^Vanity enamel/ }).waitFor();
    },
  },
  {
    name: 'products',
    user: { home: 'empty' },
    prepare: ({ home }) =>
      home.commit(
        Array.from({ length: 13 }, (_, index) =>
          createRow('recordEntry', createId(), {
            kind: 'purchase',
            name: `Window ${index + 1}`,
            warrantyUntil: '2040-06-01',
          }),
        ),
      ),
    async open({ page }) {
      await openRecords(page);
      await page.getByRole('button', { name: /^See all 13/ }).click();
      await page.getByRole('button', { name: 'Back' }).waitFor();
    },
  },
  {
    name: 'add-type',
    async open({ page }) {
      await openRecords(page);
      await page.getByRole('button', { name: 'Add to Records' }).click();
      await page.getByText('Someone you’d call again').waitFor();
    },
  },
  {
    name: 'add-appliance',
    async open({ page }) {
      await openRecords(page);
      await openNewEntryForm(page, 'Appliance');
    },
  },
  {
    name: 'new-paint-entry',
    async open({ page }) {
      await openRecords(page);
      await addEntry(page, 'Paint color', { 'Color name': 'Chalk' });
    },
  },
  { name: 'paint-entry', open: ({ page }) => openEntry(page, /^Sea Glass/) },
  { name: 'appliance-entry', isMain: true, open: ({ page }) => openEntry(page, /^Exhaust fan/) },
  { name: 'professional-entry', open: ({ page }) => openEntry(page, /^Riverside Tile/) },
  {
    name: 'ready-to-complete',
    prepare: finishKitchenPhases,
    async open({ page }) {
      await page
        .getByRole('button', { name: /^Kitchen remodel/ })
        .first()
        .click();
      await page.getByText('Every phase is done').waitFor();
    },
  },
  {
    name: 'complete',
    isMain: true,
    prepare: finishKitchenPhases,
    open: ({ page }) => openCompletion(page),
  },
  {
    name: 'complete-professionals',
    prepare: finishKitchenPhases,
    async open({ page }) {
      await openCompletion(page);
      await page.getByRole('button', { name: 'Add a professional' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'completed',
    prepare: finishKitchenPhases,
    async open({ page }) {
      await openCompletion(page);
      await page.getByRole('button', { name: 'Complete', exact: true }).click();
      await page.getByText('Kitchen remodel is complete').waitFor();
    },
  },
];
