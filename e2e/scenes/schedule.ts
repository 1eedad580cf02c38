import { createRow, updateRow } from '@/shared/domain/changes';

import { beginDurationDrag, getPhaseRow } from '../support/dragPhaseDuration';
import type { Scene, SceneContext } from '../support/scene';

async function openSchedule({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: /^Kitchen remodel/ }).click();
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();
}

async function openPhaseMenu(context: SceneContext): Promise<void> {
  await openSchedule(context);
  await getPhaseRow(context.page, 'Flooring').click();
  await context.page.getByRole('button', { name: 'Edit Flooring' }).click();
}

function createMenuScene(name: string, actionLabel: string): Scene {
  return {
    name,
    async open(context) {
      await openPhaseMenu(context);
      await context.page.getByRole('button', { name: actionLabel }).click();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'timeline', isMain: true, open: openSchedule },
  {
    name: 'dragging',
    async open(context) {
      await openSchedule(context);
      await beginDurationDrag(context.page, 'Drywall & paint', 3);
    },
  },
  { name: 'phase-menu', open: openPhaseMenu },
  createMenuScene('move-start', 'Move the start'),
  createMenuScene('enter-duration', 'Enter a duration'),
  createMenuScene('reorder', 'Change the order'),
  createMenuScene('delete-phase', 'Delete phase'),
  {
    name: 'finish-early',
    async open(context) {
      await openSchedule(context);
      await context.page.getByRole('button', { name: 'Finish Rough-in' }).click();
    },
  },
  {
    name: 'add-phase',
    async open(context) {
      await openSchedule(context);
      await context.page.getByRole('button', { name: 'Add phase' }).click();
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
    open: openSchedule,
  },
  {
    name: 'read-only',
    async open(context) {
      await openSchedule(context);
      const { home, getId } = context.user;
      await home.commit([updateRow('project', getId('project.kitchen'), { status: 'archived' })]);
      await context.page.getByRole('slider').waitFor({ state: 'detached' });
    },
  },
];
