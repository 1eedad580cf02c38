import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import ICAL from 'ical.js';

import { readMedia } from '../dev/demo/media/upload';
import type { Device } from './support/device';
import { createUser, expect, test, type TestUser } from './support/fixtures';
import { createUserWithProject, TODAY } from './support/smallProject';

async function openExport(device: Device, user: TestUser): Promise<void> {
  await device.launch(user, { today: TODAY });
  await device.page.getByRole('tab', { name: 'Records' }).click();
  await device.page.getByRole('button', { name: 'Export this home' }).click();
}

async function downloadWith(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path());
}

test('an item named <script> is text in the report', async ({ page, device, context }) => {
  const name = '<script>alert(1)</script>';
  await openExport(device, await createUserWithProject({ name, status: 'installed' }));

  const report = await downloadWith(page, 'Share report');

  const reportPage = await context.newPage();
  await reportPage.setContent(report.toString());
  await expect(reportPage.getByText(name, { exact: true })).toBeVisible();
  await expect(reportPage.locator('script')).toHaveCount(0);
});

test('the report has prices after they are switched on', async ({ page, device }) => {
  const user = await createUserWithProject({ status: 'installed', actualCost: 13_450_000 });
  await openExport(device, user);

  await page.getByRole('switch', { name: 'Include prices' }).click();

  expect((await downloadWith(page, 'Share report')).toString()).toContain('$13,450');
});

test('the archive of a lapsed home has the bytes of an uploaded file', async ({ page, device }) => {
  await openExport(device, await createUser({ home: 'demo', plan: 'lapsed', today: TODAY }));

  const entries = unzipSync(await downloadWith(page, 'Create archive'));

  const permit = entries['files/Kitchen remodel/Building permit.pdf'];
  expect(Buffer.from(permit ?? [])).toEqual(readMedia('permit.pdf'));
});

test('the calendar file has the all-day dates of the project', async ({ page, device }) => {
  await device.launch(await createUserWithProject({ leadTimeDays: 10 }), { today: TODAY });
  await page.getByRole('button', { name: /^Kitchen remodel/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();

  const calendar = await downloadWith(page, /^Export to calendar/);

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
