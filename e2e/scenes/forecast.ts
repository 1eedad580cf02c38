import { updateRow } from '@/shared/domain/changes';

import type { Scene, SceneContext } from '../support/scene';

async function openPreview({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: /^Shaker cabinets: 4 days late/ }).click();
  await page.getByRole('button', { name: 'Apply the new schedule' }).waitFor();
}

async function openOrderNext({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: 'See all items to order' }).click();
  await page.getByRole('heading', { name: 'Within a week' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'preview', isMain: true, open: openPreview },
  {
    name: 'on-schedule',
    async open(context) {
      await openPreview(context);
      const { home, getId } = context.user;
      await home.commit(
        ['item.cabinets', 'item.light-trims'].map(key =>
          updateRow('item', getId(key), { status: 'delivered' }),
        ),
      );
      await context.page.getByText('Right on schedule').waitFor();
    },
  },
  {
    name: 'early-item',
    prepare: ({ home, getId }) =>
      home.commit([
        updateRow('phase', getId('phase.kitchen.cabinets'), { lagDays: 4, deliveryLagDays: 4 }),
        updateRow('item', getId('item.cabinets'), { status: 'delivered' }),
        updateRow('item', getId('item.light-trims'), { status: 'delivered' }),
      ]),
    open: ({ page }) => page.getByRole('button', { name: 'Keep the dates' }).waitFor(),
  },
  { name: 'order-next', isMain: true, open: openOrderNext },
  {
    name: 'order-next-empty',
    async open(context) {
      await openOrderNext(context);
      const { home, getId } = context.user;
      await home.commit([updateRow('project', getId('project.kitchen'), { status: 'archived' })]);
      await context.page.getByText('Nothing to order yet').waitFor();
    },
  },
];
