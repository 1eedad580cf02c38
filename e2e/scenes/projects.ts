import { createRow } from '@/shared/domain/changes';

import { openProjectTab } from '../support/projectTabs';
import type { Scene, SceneContext } from '../support/scene';
import type { TestUser } from '../support/users';

function createRooms({ home, getId }: TestUser): Promise<void> {
  return home.commit([
    createRow('room', getId('kitchen'), {
      name: 'Kitchen',
      lengthFt: 12,
      widthFt: 10,
      heightFt: 8,
    }),
    createRow('room', getId('pantry'), { name: 'Pantry' }),
  ]);
}

async function openNewProject({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: 'Create project' }).waitFor();
}

async function openMenu({ page }: SceneContext): Promise<void> {
  await openProjectTab(page, 'Checklist');
  await page.getByRole('button', { name: 'More actions' }).click();
}

export const scenes: Scene[] = [
  {
    name: 'new-project',
    isMain: true,
    user: { plan: 'free', home: 'empty' },
    prepare: createRooms,
    open: openNewProject,
  },
  {
    name: 'new-project-on-time',
    user: { home: 'empty' },
    prepare: createRooms,
    async open(context) {
      await openNewProject(context);
      await context.page.getByRole('radio', { name: /^Whole house/ }).click();
      await context.page.getByRole('button', { name: /^Use / }).click();
    },
  },
  { name: 'menu', open: openMenu },
  {
    name: 'rooms',
    async open(context) {
      await openMenu(context);
      await context.page.getByRole('button', { name: 'Change rooms' }).click();
    },
  },
  {
    name: 'past-projects',
    async open({ page }) {
      await page.getByRole('button', { name: 'Show past projects' }).click();
      await page.getByRole('button', { name: /^Main bath refresh/ }).scrollIntoViewIfNeeded();
    },
  },
];
