import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';

import { listSentMail } from '../dev/accounts/devApi';
import { uploadContent } from '../dev/demo/media/upload';
import { openSettings, renameHome } from './support/accountActions';
import {
  createMember,
  openMembers,
  openProject,
  openUser,
  readDeviceStorage,
  sendProposal,
  type TestMember,
} from './support/collaboration';
import { addDocument, RECEIPT_PDF, TILE_PHOTO } from './support/files';
import { createEmail, expect, test, type TestUser } from './support/fixtures';
import { createUserWithProject, TODAY } from './support/smallProject';

const SETTINGS = { today: TODAY };

async function listSubjects(user: TestUser): Promise<string[]> {
  return (await listSentMail(user.apiUrl, user.email)).map(mail => mail.subject);
}

async function createContractorWithProposal(owner: TestUser): Promise<TestMember> {
  const projectId = owner.getId('project');
  const contractor = await createMember(owner, projectId);
  await sendProposal(contractor, {
    projectId,
    phaseId: owner.getId('Flooring'),
    newStart: '2027-01-20',
    newEnd: '2027-02-02',
  });
  return contractor;
}

async function removeMember(page: Page, rowName: RegExp): Promise<void> {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
}

test('an invited contractor proposes dates, which apply only once the owner approves', async ({
  page,
  device,
  createDevice,
}) => {
  const owner = await createUserWithProject({});
  const contractor = await openUser(createEmail('contractor'));
  await device.launch(owner, SETTINGS);
  await openProject(page);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Invite a contractor' }).click();
  await page.getByRole('textbox', { name: 'Their e-mail' }).fill(contractor.email.toUpperCase());
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect
    .poll(() => listSubjects(contractor))
    .toEqual(['A homeowner invited you to Kitchen remodel on Newel']);

  const contractorDevice = await createDevice();
  const portal = contractorDevice.page;
  await contractorDevice.launch(contractor, SETTINGS);
  await portal.getByRole('button', { name: 'Accept' }).click();
  await openProject(portal);
  await portal.getByRole('button', { name: 'Propose date change' }).click();
  await portal.getByRole('button', { name: /^Phase/ }).click();
  await portal.getByRole('radio', { name: /^Flooring/ }).click();
  await portal.getByRole('button', { name: /^New start/ }).click();
  await contractorDevice.pickDate('2027-01-22');
  await portal.getByRole('textbox', { name: 'Reason' }).fill('Subfloor must dry');
  await portal.getByRole('button', { name: 'Send proposal' }).click();
  await expect(portal.getByRole('button', { name: /Jan 22 – Feb 2.*Pending/ })).toBeVisible();

  await expect(
    page.getByRole('button', { name: /asks for Jan 22 – Feb 2.*Finish moves to Feb 8/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cabinets.*Feb 1 – 6/ })).toBeVisible();

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('button', { name: /^Flooring.*Jan 22 – Feb 2/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cabinets.*Feb 3 – 8/ })).toBeVisible();
  await expect(portal.getByText('Approved', { exact: true }).last()).toBeVisible();
  await expect(portal.getByText('Feb 3 – 8')).toBeVisible();
  await expect
    .poll(() => listSubjects(contractor))
    .toContain('Your dates for Flooring were approved');
});

test('a rejection keeps the schedule and reaches the contractor', async ({
  page,
  device,
  createDevice,
}) => {
  const owner = await createUserWithProject({});
  const contractor = await createContractorWithProposal(owner);
  const contractorDevice = await createDevice();
  await contractorDevice.launch(contractor, SETTINGS);
  await expect(contractorDevice.page.getByText('Pending')).toBeVisible();
  await device.launch(owner, SETTINGS);

  await page.getByRole('button', { name: 'Reject' }).click();

  await expect(contractorDevice.page.getByText('Rejected', { exact: true })).toBeVisible();
  await expect
    .poll(() => listSubjects(contractor))
    .toContain('Your dates for Flooring were rejected');
  const rows = await owner.home.pullRows();
  expect(rows.getRow('phase', owner.getId('Flooring'))?.durationDays).toBe(12);
});

test('the second of two homeowners to decide is told of the first decision', async ({
  page,
  device,
}) => {
  const owner = await createUserWithProject({});
  const partner = await createMember(owner);
  await createContractorWithProposal(owner);
  await page.route('**/approve', async route => {
    const rejectionUrl = route.request().url().replace('/approve', '/reject');
    if (route.request().method() === 'POST') await partner.api.post(rejectionUrl);
    await route.continue();
  });
  await device.launch(owner, SETTINGS);

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('This proposal was already rejected.')).toBeVisible();
});

test('a co-homeowner edits the home until revocation clears it from their phone', async ({
  page,
  device,
  createDevice,
}) => {
  const owner = await createUserWithProject({});
  const partnerDevice = await createDevice();
  const partnerPage = partnerDevice.page;
  await partnerDevice.launch(await createMember(owner), SETTINGS);
  await device.launch(owner, SETTINGS);
  await renameHome(partnerPage, 'Cedar Court');
  await expect(page.getByRole('heading', { name: 'Cedar Court' })).toBeVisible();
  await expect.poll(() => readDeviceStorage(partnerPage)).toContain(owner.email);
  expect(await readDeviceStorage(partnerPage)).toContain('Shaker cabinets');

  await openMembers(page);
  await removeMember(page, /^Partner/);

  await expect
    .poll(() => readDeviceStorage(partnerPage))
    .not.toMatch(new RegExp(`Cedar Court|Kitchen remodel|Shaker cabinets|${owner.email}`));
  await expect(partnerPage.getByText('Cedar Court')).toHaveCount(0);
});

test('a contractor removed from one of two projects keeps nothing of it', async ({
  page,
  device,
  createDevice,
}) => {
  const owner = await createUserWithProject({});
  const kitchenId = owner.getId('project');
  const bathId = owner.getId('bath');
  await owner.home.commit([
    createRow('project', bathId, { name: 'Guest bath', templateKey: 'bathroom', startDate: TODAY }),
  ]);
  const contractor = await createContractorWithProposal(owner);
  await createMember(owner, bathId, contractor.email);
  const fileId = owner.getId('file');
  await owner.home.commit([
    createRow('fileDoc', fileId, {
      projectId: kitchenId,
      kind: 'other',
      name: 'Tile sample',
      mime: TILE_PHOTO.mimeType,
      isSharedWithContractors: true,
      createdAt: `${TODAY}T12:00:00Z`,
    }),
  ]);
  await uploadContent(owner, 'fileDoc', fileId, TILE_PHOTO.buffer);
  const contractorDevice = await createDevice();
  const portal = contractorDevice.page;
  await contractorDevice.launch(contractor, SETTINGS);
  await openProject(portal);
  await expect.poll(() => readDeviceStorage(portal)).toContain(kitchenId);
  await portal.getByRole('tab', { name: 'Files' }).click();
  await expect.poll(() => readDeviceStorage(portal)).toContain(`${fileId}/thumbnail.jpg`);

  await device.launch(owner, SETTINGS);
  await openMembers(page);
  await removeMember(page, /^Floor installer.*Kitchen remodel/);

  await expect(portal.getByText('You no longer have this project')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(portal))
    .not.toMatch(new RegExp(`${kitchenId}|${fileId}|Kitchen remodel|Flooring`));
  await portal.getByRole('button', { name: 'Back' }).click();
  await expect(portal.getByRole('button', { name: /^Guest bath/ })).toBeVisible();
});

test('a contractor uploads a file and completes the to-do assigned to them', async ({
  page,
  device,
}) => {
  const owner = await createUserWithProject({});
  const projectId = owner.getId('project');
  const contractor = await createMember(owner, projectId);
  const task = { projectId, title: 'Level the subfloor', assigneeId: contractor.userId };
  await owner.home.commit([createRow('task', owner.getId('task'), task)]);
  await device.launch(contractor, SETTINGS);
  await openProject(page);

  await page.getByRole('tab', { name: 'To-dos' }).click();
  await page.getByRole('checkbox', { name: /Level the subfloor/ }).click();
  await page.getByRole('tab', { name: 'Files' }).click();
  await addDocument(device, RECEIPT_PDF);

  await expect(async () => {
    const rows = await owner.home.pullRows();
    expect(rows.listRows('task')).toMatchObject([{ done: true }]);
    expect(rows.listRows('fileDoc')).toMatchObject([
      { uploaderId: contractor.userId, storageKey: expect.any(String) },
    ]);
  }).toPass();
});

test('an owner who deletes their account can transfer the home first', async ({ page, device }) => {
  const owner = await createUserWithProject({});
  const partner = await createMember(owner);
  await device.launch(owner, SETTINGS);
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Transfer to Partner' }).click();
  await device.answerDialog('Transfer');

  await expect(page.getByRole('button', { name: 'Transfer to Partner' })).toBeHidden();
  expect((await partner.api.get('/homes')).data).toMatchObject([{ role: 'owner' }]);
});
