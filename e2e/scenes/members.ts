import { sendInvitation } from '../../dev/accounts/memberships';
import { openSettings } from '../support/accountActions';
import { openMembers, openUser } from '../support/collaboration';
import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
import type { Scene, SceneContext } from '../support/scene';
import { createEmail } from '../support/users';

async function openMemberList({ page }: SceneContext): Promise<void> {
  await openMembers(page);
  await page.getByRole('heading', { name: 'Homeowners' }).waitFor();
}

async function openInviteForm(context: SceneContext): Promise<void> {
  await openMembers(context.page);
  await context.page.getByRole('button', { name: 'Invite someone' }).click();
  await context.page.getByRole('textbox', { name: 'Their e-mail' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isMain: true,
    async prepare(user) {
      await sendInvitation(user, 'electrician@example.com', user.getId('project.kitchen'));
    },
    open: openMemberList,
  },
  {
    name: 'actions',
    async open(context) {
      await openMemberList(context);
      await context.page.getByRole('button', { name: /^Partner/ }).click();
      await context.page.getByRole('button', { name: 'Make owner' }).waitFor();
    },
  },
  {
    name: 'empty',
    user: { home: 'empty' },
    async open({ page }) {
      await openMembers(page);
      await page.getByText('Plan it together').waitFor();
    },
  },
  {
    name: 'locked',
    user: { home: 'empty', plan: 'free' },
    async open({ page }) {
      await openMembers(page);
      await page.getByRole('button', { name: 'See Newel Plus' }).waitFor();
    },
  },
  {
    name: 'lapsed-offline',
    user: { plan: 'lapsed' },
    async open(context) {
      await openMemberList(context);
      await context.device.goOffline();
      await context.page.getByText('Last updated').waitFor();
    },
  },
  {
    name: 'invite-contractor',
    ...EMPTY_PROJECT_OPTIONS,
    isMain: true,
    async open(context) {
      await openInviteForm(context);
      await context.page.getByRole('radio', { name: 'Contractor' }).click();
    },
  },
  {
    name: 'invite-invalid',
    user: { home: 'empty' },
    async open(context) {
      await openInviteForm(context);
      await context.page.getByRole('textbox', { name: 'Their e-mail' }).fill('partner@');
      await context.page.getByRole('button', { name: 'Send invitation' }).click();
      await context.page.getByText('Enter an e-mail address').waitFor();
    },
  },
  {
    name: 'invitation',
    ...EMPTY_PROJECT_OPTIONS,
    isMain: true,
    async open({ page, device, user }) {
      const email = createEmail('electrician');
      await sendInvitation(user, email, user.getId('project'));
      await device.launch(await openUser(email));
      await page.getByRole('button', { name: 'Accept' }).waitFor();
    },
  },
  {
    name: 'no-invitations',
    user: { home: 'empty' },
    async open({ page, device }) {
      await page.getByRole('heading', { name: 'Maple Street' }).waitFor();
      await device.tapNotification('newel://invitations');
      await page.getByText('No invitations').waitFor();
    },
  },
  {
    name: 'transfer-offer',
    async open({ page }) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Delete account' }).click();
      await page.getByRole('button', { name: 'Transfer to Partner' }).waitFor();
    },
  },
  {
    name: 'closing-home',
    async open({ page, device, user }) {
      await device.launch(await openUser(user.emails.cohomeowner));
      await page.getByRole('heading', { name: 'Maple Street' }).waitFor();
      await user.api.delete('/me');
      await page.getByText('will be deleted on').waitFor();
    },
  },
];
