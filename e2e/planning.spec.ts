import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import { HomeClient } from '../dev/accounts/homeClient';
import { dragPhaseDuration, getPhaseRow } from './support/dragPhaseDuration';
import { createEmail, createUser, expect, readSignInCode, test } from './support/fixtures';
import { createKitchenProject, findItemRow, openItem } from './support/planning';
import { openProjectTab } from './support/projectTabs';

const TODAY = '2026-08-01';

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readSignInCode(email));
}

test('a new user signs in, creates a home and gets a kitchen plan', async ({ page, device }) => {
  await device.launch(null, { today: TODAY });
  await signIn(page, createEmail());
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: 'Start with your home' })).toBeVisible();
  await page.getByRole('button', { name: 'Set up your home' }).click();
  await page.getByRole('button', { name: 'Create home' }).click();
  await expect(page.getByRole('heading', { name: 'Create your first project' })).toBeVisible();

  await createKitchenProject(device, '2026-10-01');

  await expect(getPhaseRow(page, 'Demolition')).toContainText('Oct 1 – 4');
  await page.getByRole('tab', { name: 'Checklist' }).click();
  await expect(page.getByRole('radio', { name: 'All 42' })).toBeVisible();
});

test('Create Home leads to a scheduled checklist in 4 taps, with no typing', async ({
  page,
  device,
}) => {
  await device.launch(await createUser({ plan: 'free', home: 'none' }), { today: TODAY });

  await page.getByRole('button', { name: 'Create home' }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('tab', { name: 'Checklist' }).click();

  await expect(page.getByText('starts Aug 1', { exact: true })).toBeVisible();
});

// The first case spans a daylight-saving change in each of the three zones.
const DATE_CASES = [
  { today: TODAY, start: '2026-10-01', phaseDates: 'Nov 1 – 7', orderBy: 'Sep 3' },
  { today: '2028-01-01', start: '2028-01-29', phaseDates: 'Feb 29 – Mar 6', orderBy: 'Jan 1' },
];

for (const timezoneId of ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const { today, start, phaseDates, orderBy } of DATE_CASES) {
      test(`cabinets for ${phaseDates} are ordered by ${orderBy}`, async ({ page, device }) => {
        await device.launch(await createUser({ plan: 'free' }), { today });

        await createKitchenProject(device, start);

        await expect(getPhaseRow(page, 'Cabinets')).toContainText(phaseDates);
        await page.getByRole('tab', { name: 'Checklist' }).click();
        await openItem(page, 'Base cabinets');
        await expect(page.getByText(`${orderBy} · 56 days + 3 spare`)).toBeVisible();
      });
    }
  });
}

test('dragging the first phase by 5 days moves later phases and order-by dates', async ({
  page,
  device,
}) => {
  await device.launch(await createUser({ plan: 'free' }), { today: TODAY });
  await createKitchenProject(device, '2026-10-01');

  await dragPhaseDuration(page, 'Demolition', 5);

  await expect(getPhaseRow(page, 'Framing and repairs')).toContainText('Oct 10 – 12');
  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Nov 6 – 12');
  await expect(getPhaseRow(page, 'Punch list')).toContainText('Dec 7 – 13');
  await page.getByRole('tab', { name: 'Checklist' }).click();
  await expect(await findItemRow(page, 'Dumpster')).toContainText('By Sep 21');
  await expect(await findItemRow(page, 'Window')).toContainText('By Aug 26');
  await expect(await findItemRow(page, 'Base cabinets')).toContainText('By Sep 8');
});

test('an offline edit survives a restart and reaches a second device', async ({
  page,
  device,
  createDevice,
}) => {
  const user = await createUser({ plan: 'free' });
  const readDumpster = async () =>
    (await user.home.pullRows()).listRowsBy('item', 'name', 'Dumpster')[0];
  await device.launch(user, { today: TODAY });
  await createKitchenProject(device, '2026-10-01');
  await expect.poll(readDumpster).toBeDefined();
  await device.goOffline();
  await page.getByRole('tab', { name: 'Checklist' }).click();
  await openItem(page, 'Dumpster');
  await page.getByRole('radio', { name: 'Ordered' }).click();
  await expect(page.getByText('Dumpster marked as ordered')).toBeVisible();

  await device.restart();
  await openProjectTab(page, 'Checklist');
  await expect(await findItemRow(page, 'Dumpster')).toHaveAccessibleName(/Waiting to sync Ordered/);
  expect((await readDumpster())?.status).toBe('to_order');
  await device.goOnline();

  const secondDevice = await createDevice();
  await secondDevice.launch(null, { today: TODAY });
  await signIn(secondDevice.page, user.email);
  await openProjectTab(secondDevice.page, 'Checklist');
  await expect(await findItemRow(secondDevice.page, 'Dumpster')).toContainText('Ordered');
});

test.describe('another user', () => {
  async function createOwnerAndOutsider() {
    const [owner, outsider] = await Promise.all([createUser(), createUser()]);
    const projectId = owner.getId('project');
    await owner.home.commit([
      createRow('project', projectId, {
        name: 'Private',
        templateKey: 'kitchen',
        startDate: TODAY,
      }),
    ]);
    return { owner, outsider, projectId };
  }

  test('cannot read the home', async () => {
    const { owner, outsider } = await createOwnerAndOutsider();

    const request = outsider.api.get('/sync', { params: { homeId: owner.homeId, since: 0 } });

    await expect(request).rejects.toThrow(/404.*home_not_found/);
  });

  test('cannot write to the home', async () => {
    const { owner, outsider, projectId } = await createOwnerAndOutsider();
    const client = new HomeClient(outsider.api, { userId: outsider.userId, homeId: owner.homeId });

    const request = client.commit([createRow('item', createId(), { projectId, name: 'Sink' })]);

    await expect(request).rejects.toThrow(/404.*home_not_found/);
  });

  test('cannot edit its rows through their own home', async () => {
    const { outsider, projectId } = await createOwnerAndOutsider();
    const change = {
      entity: 'project',
      operation: 'update',
      id: projectId,
      fields: { name: 'Renamed' },
      timestamps: { name: Date.now() },
    };

    const request = outsider.api.patch('/sync', {
      homeId: outsider.homeId,
      mutations: [{ id: createId(), changes: [change] }],
    });

    await expect(request).rejects.toThrow(/404.*row_not_found/);
  });

  test('cannot reference its ids from their own home', async () => {
    const { outsider, projectId } = await createOwnerAndOutsider();

    const request = outsider.home.commit([
      createRow('item', createId(), { projectId, name: 'Sink' }),
    ]);

    await expect(request).rejects.toThrow(/422.*invalid_reference/);
  });
});
