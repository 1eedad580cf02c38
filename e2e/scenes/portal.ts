import { openPortal, openProject } from '../support/collaboration';
import type { Scene, SceneContext } from '../support/scene';

async function openPortalTab(context: SceneContext, name: string): Promise<void> {
  await openPortal(context);
  await openProject(context.page);
  await context.page.getByRole('tab', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'jobs',
    isMain: true,
    async open(context) {
      await openPortal(context);
      await context.page.getByText('Pending').waitFor();
    },
  },
  { name: 'schedule', isMain: true, open: context => openPortalTab(context, 'Schedule') },
  { name: 'todos', open: context => openPortalTab(context, 'To-dos') },
  { name: 'files', open: context => openPortalTab(context, 'Files') },
  {
    name: 'read-only',
    user: { plan: 'lapsed' },
    open: context => openPortalTab(context, 'Schedule'),
  },
  {
    name: 'settings',
    async open(context) {
      await openPortal(context);
      await context.page.getByRole('button', { name: 'Settings' }).click();
      await context.page.getByRole('heading', { name: 'Settings' }).waitFor();
    },
  },
];
