import { unzipSync } from 'fflate';
import ICAL from 'ical.js';

import { createRow } from '@/shared/domain/changes';
import type { RecordEntry } from '@/shared/domain/entities';

import { readMedia } from '../dev/demo/media/upload';
import { buildSecondProject } from './support/budget';
import { openExport, readSharedFile } from './support/export';
import { readOpenedFile, RECEIPT_PDF } from './support/files';
import { createUser, expect, test, type TestUser } from './support/fixtures';
import { addEntry, openCompletion, openRecords, submitCompletion } from './support/records';
import { createUserWithReminder } from './support/reminders';
import { createUserWithProject, TODAY } from './support/smallProject';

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

test('the entries of a read-only project stay on the phone until an upgrade', async ({
  page,
  device,
}) => {
  const user = await createUserWithFinishedProject();
  const editableProjectId = user.getId('project.second');
  await user.home.commit([buildSecondProject(editableProjectId)]);
  await user.setPlan('lapsed');
  await user.api.patch('/me', { editableProjectId });
  await device.launch(user, { today: TODAY });
  await openCompletion(page);
  await expect(page.getByText(/^This project is read-only. Add any missing/)).toBeVisible();
  await submitCompletion(page);
  await expect(page.getByRole('button', { name: /^Only on this phone/ })).toBeVisible();
  await expect.poll(() => getServerStatus(user)).toBe('completed');
  expect(await listServerEntries(user)).toHaveLength(0);

  await user.setPlan('paid');

  await expect.poll(() => listServerEntries(user)).toHaveLength(3);
});

test('the receipt of an entry outlasts its project', async ({ page, device }) => {
  const user = await createUserWithFinishedProject();
  await device.launch(user, { today: TODAY });
  await openCompletion(page);
  await submitCompletion(page);
  await page
    .getByRole('button', { name: /^Range/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Add a receipt' }).click();
  await device.pickFile(
    () => page.getByRole('button', { name: 'Choose a file' }).click(),
    RECEIPT_PDF,
  );
  await page.getByRole('button', { name: 'Remove the receipt' }).waitFor();

  await page.getByRole('button', { name: /^Project:/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Delete project/ }).click();

  await page.getByRole('button', { name: new RegExp(`^${RECEIPT_PDF.name}`) }).click();
  expect((await readOpenedFile(page)).content).toEqual(RECEIPT_PDF.buffer);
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

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  // Daylight saving ends on 2026-11-01: the day has 25 hours, and its end is November 2 in UTC.
  for (const instant of ['2026-11-01T00:10:00-04:00', '2026-11-01T23:30:00-05:00']) {
    test(`a daily reminder completed at ${instant} is next due on 2026-11-02`, async ({
      page,
      device,
    }) => {
      const user = await createUserWithReminder('2026-10-30');
      await device.launch(user, { clockOffsetMs: Date.parse(instant) - Date.now() });

      await page.getByRole('button', { name: 'Mark Water the lawn as done' }).click();

      await expect
        .poll(async () => (await user.home.pullRows()).getRow('reminder', user.getId('reminder')))
        .toMatchObject({ nextDue: '2026-11-02' });
    });
  }
});

test('search finds an item offline by unaccented words in any order', async ({ page, device }) => {
  await device.launch(await createUserWithProject({ vendor: 'Café Millwork' }), { today: TODAY });
  await page.getByRole('button', { name: 'Search this home' }).click();
  await device.goOffline();

  await page.getByRole('searchbox').fill('CAFE shaker');
  await page.getByRole('button', { name: /^Shaker cabinets Café Millwork/ }).click();

  await expect(page.getByRole('heading', { name: 'Shaker cabinets' })).toBeVisible();
});

test('an item named <script> is text in the report', async ({ page, device, context }) => {
  const name = '<script>alert(1)</script>';
  await device.launch(await createUserWithProject({ name, status: 'installed' }), { today: TODAY });
  await openExport(page);

  const report = await readSharedFile(page, 'Share report');

  const reportPage = await context.newPage();
  await reportPage.setContent(report.toString());
  await expect(reportPage.getByText(name, { exact: true })).toBeVisible();
  await expect(reportPage.locator('script')).toHaveCount(0);
});

test('the archive of a lapsed home has the bytes of an uploaded file', async ({ page, device }) => {
  const user = await createUser({ home: 'demo', plan: 'lapsed', today: TODAY, hasPinPhotos: true });
  await device.launch(user, { today: TODAY });
  await openExport(page);

  const entries = unzipSync(await readSharedFile(page, 'Create archive'));

  const permit = entries['files/Kitchen remodel/Building permit.pdf'];
  expect(Buffer.from(permit ?? [])).toEqual(readMedia('permit.pdf'));
});

test('the calendar file has the all-day dates of the project', async ({ page, device }) => {
  await device.launch(await createUserWithProject({ leadTimeDays: 10 }), { today: TODAY });
  await page.getByRole('button', { name: /^Kitchen remodel/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();

  const calendar = await readSharedFile(page, /^Export to calendar/);

  const events = new ICAL.Component(ICAL.parse(calendar.toString()))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
  expect(events.map(event => [event.summary, `${event.startDate}`, `${event.endDate}`])).toEqual([
    ['Rough-in (Kitchen remodel)', '2027-01-10', '2027-01-20'],
    ['Flooring (Kitchen remodel)', '2027-01-20', '2027-02-01'],
    ['Cabinets (Kitchen remodel)', '2027-02-01', '2027-02-07'],
    ['Order Shaker cabinets', '2027-01-19', '2027-01-20'],
  ]);
});
