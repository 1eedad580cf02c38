import { createRow } from '@/shared/domain/changes';
import type { RecordEntry } from '@/shared/domain/entities';

import { createUser, expect, test, type TestUser } from './support/fixtures';
import { addEntry, openCompletion, openRecords, submitCompletion } from './support/records';

const TODAY = '2027-01-11';
const RECALLED_DISHWASHER = { Name: 'Dishwasher', Brand: 'Bosch', Model: 'SHE53T55UC' };

/** Creates a project with every phase done, a paint without a color, a range and a plumber. */
async function createUserWithFinishedProject(): Promise<TestUser> {
  const user = await createUser();
  const { getId } = user;
  const projectId = getId('project');
  const roomId = getId('room');
  const item = { projectId, roomId, status: 'installed' } as const;
  await user.home.commit([
    createRow('room', roomId, { name: 'Kitchen' }),
    createRow('project', projectId, {
      name: 'Kitchen remodel',
      templateKey: 'kitchen',
      startDate: '2027-01-01',
      status: 'active',
      roomIds: [roomId],
    }),
    createRow('phase', getId('phase'), {
      projectId,
      name: 'Paint',
      order: 0,
      durationDays: 5,
      status: 'done',
    }),
    createRow('item', getId('paint'), { ...item, name: 'Wall paint', category: 'paint' }),
    createRow('item', getId('range'), { ...item, name: 'Range', category: 'appliance' }),
    createRow('professional', getId('plumber'), {
      name: 'Harbor Plumbing',
      trade: 'Plumber',
      phone: '555 0100',
      projectIds: [projectId],
    }),
  ]);
  return user;
}

async function listServerEntries(user: TestUser): Promise<readonly RecordEntry[]> {
  return (await user.home.pullRows()).listRows('recordEntry');
}

async function getServerStatus(user: TestUser): Promise<string | undefined> {
  return (await user.home.pullRows()).getRow('project', user.getId('project'))?.status;
}

test('acceptance 11: completion shows paint colors by room, warranties and professionals', async ({
  page,
  device,
}) => {
  await device.launch(await createUserWithFinishedProject(), { today: TODAY });
  await openCompletion(page);
  await page.getByRole('button', { name: /Add color$/ }).click();
  await page.getByRole('textbox', { name: 'Color name' }).fill('Sea Glass');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /Add warranty$/ }).click();
  await page.getByRole('button', { name: '2 years' }).click();

  await submitCompletion(page);

  await expect(page.getByRole('radio', { name: 'Kitchen' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Sea Glass/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Range.*Until 2029/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Harbor Plumbing' })).toBeVisible();
});

test('completing on two devices duplicates nothing', async ({ device, createDevice }) => {
  const user = await createUserWithFinishedProject();
  const devices = [device, await createDevice()];
  for (const phone of devices) {
    await phone.launch(user, { today: TODAY });
    await openCompletion(phone.page);
    await phone.goOffline();
    await submitCompletion(phone.page);
    await expect(phone.page.getByRole('img', { name: 'Waiting to sync' }).first()).toBeVisible();
  }

  for (const phone of devices) {
    await phone.goOnline();
    await expect(phone.page.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(0);
  }

  await expect.poll(() => getServerStatus(user)).toBe('completed');
  expect(await listServerEntries(user)).toHaveLength(3);
});

test('without a plan, entries stay on the phone until an upgrade', async ({ page, device }) => {
  const user = await createUserWithFinishedProject();
  await user.setPlan('lapsed');
  await device.launch(user, { today: TODAY });
  await openCompletion(page);
  await submitCompletion(page);
  await expect(page.getByRole('button', { name: /^Only on this phone/ })).toBeVisible();
  await expect.poll(() => getServerStatus(user)).toBe('completed');
  expect(await listServerEntries(user)).toHaveLength(0);

  await user.setPlan('paid');

  await expect.poll(() => listServerEntries(user)).toHaveLength(3);
});

test('a recalled appliance gets a banner until it is dismissed', async ({ page, device }) => {
  await device.launch(await createUser());
  await openRecords(page);
  await addEntry(page, 'Appliance', RECALLED_DISHWASHER);
  await expect(page.getByText('Recall 18013 · Oct 20, 2017')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  const banner = page.getByRole('button', { name: /^Dishwasher may be recalled/ });

  await banner.click();
  await page.getByRole('button', { name: 'Not affected' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(banner).toBeHidden();
});

test('on the free plan, the recall check opens the upgrade screen', async ({ page, device }) => {
  await device.launch(await createUser({ plan: 'free' }));
  await openRecords(page);
  await addEntry(page, 'Appliance', RECALLED_DISHWASHER);

  await page.getByRole('button', { name: /^Hear about recalls/ }).click();

  await expect(page.getByRole('heading', { name: 'Hear about recalls' })).toBeVisible();
});
