import { updateRow } from '@/shared/domain/changes';

import { openRecords } from '../support/records';
import type { Scene, SceneContext } from '../support/scene';

async function openMatch({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: /^Tankless water heater may be recalled/ }).click();
  await page.getByRole('link', { name: 'Read the notice' }).waitFor();
}

async function openOverview({ page }: SceneContext): Promise<void> {
  await openRecords(page);
  await page.getByRole('button', { name: 'Recalls', exact: true }).click();
  await page.getByText('Notices that name a model').waitFor();
}

export const scenes: Scene[] = [
  { name: 'possible', isMain: true, open: openMatch },
  {
    name: 'confirmed',
    async open(context) {
      await openMatch(context);
      await context.page.getByRole('button', { name: 'Mine is affected' }).click();
    },
  },
  {
    name: 'dismissed',
    async open(context) {
      await openMatch(context);
      await context.page.getByRole('button', { name: 'Not affected' }).click();
    },
  },
  {
    name: 'item',
    prepare: ({ home, getId }) =>
      home.commit([
        updateRow('item', getId('item.dishwasher'), { brand: 'Bosch', modelNumber: 'SHE53T55UC' }),
      ]),
    async open({ page }) {
      await page.getByRole('button', { name: /^2 products match a recall/ }).click();
      await page.getByRole('button', { name: /^Dishwasher Possible recall/ }).click();
      await page.getByRole('link', { name: 'Read the notice' }).waitFor();
    },
  },
  { name: 'overview', open: openOverview },
  { name: 'locked', user: { plan: 'free' }, open: openOverview },
];
