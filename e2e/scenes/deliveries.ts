import { updateRow } from '@/shared/domain/changes';

import type { Scene, SceneContext } from '../support/scene';

async function openDeliveries({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: 'See all deliveries' }).click();
  await page.getByRole('heading', { name: 'Later' }).waitFor();
}

async function enterShortfall(context: SceneContext): Promise<void> {
  await openDeliveries(context);
  await context.page.getByRole('button', { name: 'Check in Shaker cabinets' }).click();
  await context.page.getByRole('textbox', { name: 'Received' }).fill('12');
  await context.page.getByRole('textbox', { name: 'Damaged' }).fill('1');
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, open: openDeliveries },
  {
    name: 'empty',
    async open(context) {
      await openDeliveries(context);
      const { home, getId } = context.user;
      await home.commit([updateRow('project', getId('project.kitchen'), { status: 'archived' })]);
      await context.page.getByText('Nothing on its way').waitFor();
    },
  },
  { name: 'check-in-shortfall', isMain: true, open: enterShortfall },
  {
    name: 'checked-in-item',
    prepare: ({ home, getId }) =>
      home.commit([updateRow('item', getId('item.sink'), { damagedQuantity: 1 })]),
    async open(context) {
      await openDeliveries(context);
      await context.page.getByRole('button', { name: /^Undermount sink/ }).click();
      await context.page
        .getByRole('button', { name: 'Add a replacement' })
        .scrollIntoViewIfNeeded();
    },
  },
];
