import { createMember, openPortal, openProject } from '../support/collaboration';
import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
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
    name: 'access-ended',
    ...EMPTY_PROJECT_OPTIONS,
    async open({ page, device, user }) {
      const contractor = await createMember(user, user.getId('project'));
      await device.launch(contractor);
      await openProject(page);
      await user.api.delete(`/homes/${user.homeId}/members/${contractor.memberId}`);
      await page.getByText('You no longer have this project').waitFor();
    },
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
