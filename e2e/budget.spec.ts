import type { Page } from '@playwright/test';

import { updateRow } from '@/shared/domain/changes';
import { toMilliunits } from '@/shared/domain/money';

import { createEntitlement } from '../dev/billing.fake';
import { buildExpenseCreation, buildSecondProject } from './support/budget';
import { expect, test, type TestUser } from './support/fixtures';
import { openItem } from './support/planning';
import { openProjectTab } from './support/projectTabs';
import { createUserWithProject, TODAY } from './support/smallProject';

const MILLISECONDS_PER_YEAR = 31_536_000_000;

/** A budget of $10,000 with $9,900 spent. */
async function createUserNearBudget(): Promise<TestUser> {
  const user = await createUserWithProject({});
  const projectId = user.getId('project');
  await user.home.commit([
    updateRow('project', projectId, { budgetTotal: toMilliunits(10_000) }),
    buildExpenseCreation(projectId, 9900),
  ]);
  return user;
}

async function createFreeUser(): Promise<TestUser> {
  const user = await createUserWithProject({ actualCost: toMilliunits(14_200) });
  await user.setPlan('free');
  return user;
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function addExpense(page: Page, amount: string): Promise<void> {
  await pressButton(page, 'Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await pressButton(page, 'Save expense');
}

function listShownLinks(page: Page): Promise<(string | undefined)[]> {
  return page.evaluate(() =>
    window.preview.services.notifications.listShown().map(({ link }) => link),
  );
}

test('passing the total raises one alert', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await device.launch(user, { today: TODAY });
  await openProjectTab(page, 'Budget');

  await addExpense(page, '200');

  await expect(
    page.getByText('Kitchen remodel is over budget').filter({ visible: true }),
  ).toHaveCount(1);
  await expect.poll(() => listShownLinks(page)).toHaveLength(1);
  await expect
    .poll(async () => (await user.home.pullRows()).listRows('budgetAlert'))
    .toHaveLength(1);
});

test('tapping an alert opens the budget', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await device.launch(user, { today: TODAY });
  await page.getByText('$9,900 spent').waitFor();
  await user.home.commit([buildExpenseCreation(user.getId('project'), 200)]);
  await expect.poll(() => listShownLinks(page)).toHaveLength(1);

  await device.tapNotification((await listShownLinks(page))[0] ?? '');

  await expect(page.getByRole('img', { name: /101% spent/ })).toBeVisible();
});

test('with notifications denied, the alert is a banner only', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await user.home.commit([buildExpenseCreation(user.getId('project'), 100)]);
  await device.launch(user, { today: TODAY, notificationPermission: 'denied' });
  await openProjectTab(page, 'Budget');

  await addExpense(page, '0.01');

  await expect(page.getByText(/\$0\.01 more than/).filter({ visible: true })).toBeVisible();
  expect(await listShownLinks(page)).toEqual([]);
});

test('a deposit splits a price into spent and still to pay', async ({ page, device }) => {
  await device.launch(await createUserWithProject({}), { today: TODAY });
  await openProjectTab(page, 'Checklist');
  await openItem(page, 'Shaker cabinets');

  await pressButton(page, 'Price: Add');
  await page.getByRole('textbox', { name: 'Price' }).fill('14200');
  await page.getByRole('radio', { name: 'Deposit' }).click();
  await page.getByRole('textbox', { name: 'Deposit' }).fill('7100');
  await pressButton(page, 'Save');

  await expect(page.getByText('Paid $7,100 of $14,200')).toBeVisible();
});

test('a scheduled labor payment is marked paid from the budget', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await device.launch(user, { today: TODAY });
  await openProjectTab(page, 'Budget');
  await pressButton(page, /^Add labor/);
  await page.getByRole('textbox', { name: 'Job' }).fill('Electrical');
  await pressButton(page, 'Save');
  await pressButton(page, /^Electrical/);
  await pressButton(page, /^Schedule a payment/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Final');
  await page.getByRole('textbox', { name: 'Amount' }).fill('50');
  await pressButton(page, /^Due:/);
  await page.getByRole('radio', { name: /^When Flooring ends/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Final Due Jan 31/ })).toBeVisible();

  await pressButton(page, 'Mark as paid: Electrical: Final');

  await expect
    .poll(async () => (await user.home.pullRows()).listRowsBy('expense', 'kind', 'labor'))
    .toMatchObject([{ amount: toMilliunits(50), description: 'Electrical: Final' }]);
});

test('an expense keeps its receipt', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await device.launch(user, { today: TODAY });
  await openProjectTab(page, 'Budget');
  await pressButton(page, /^Structural repair/);

  await pressButton(page, 'Add a receipt');
  await device.pickFile(() => pressButton(page, /^Choose a file/), {
    name: 'invoice.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await page.getByRole('button', { name: /^invoice/ }).waitFor();
  await pressButton(page, 'Save expense');

  await expect
    .poll(async () => (await user.home.pullRows()).listRows('expense')[0]?.receiptFileId)
    .toBeTruthy();
});

test('a second project on the free plan opens the paywall', async ({ page, device }) => {
  await device.launch(await createFreeUser(), { today: TODAY });

  await pressButton(page, 'Quick actions');
  await pressButton(page, /^New project/);

  await expect(page.getByRole('heading', { name: 'Run more than one project' })).toBeVisible();
  await expect(page.getByText(/^Basement.*Locked$/).first()).toBeVisible();
});

test('after a purchase, priced items are marked paid in one step', async ({ page, device }) => {
  await device.launch(await createFreeUser());
  await openProjectTab(page, 'Budget');

  await pressButton(page, 'See Newel Plus');
  await pressButton(page, 'Subscribe');
  await pressButton(page, /^1 priced item has no payment/);
  await pressButton(page, 'Mark $14,200 as paid');

  await expect(page.getByRole('img', { name: /100% spent/ })).toBeVisible();
});

test('a restored purchase unlocks the budget', async ({ page, device }) => {
  await device.launch(await createFreeUser());
  await openProjectTab(page, 'Budget');
  await pressButton(page, 'See Newel Plus');
  const entitlement = createEntitlement('paid_yearly', Date.now() + MILLISECONDS_PER_YEAR);
  await device.updateSettings({ entitlement });

  await pressButton(page, 'Restore purchase');

  await expect(page.getByRole('button', { name: 'Add expense' })).toBeVisible();
});

test('an edit refused for the plan is saved after the upgrade', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await device.launch(user);
  await openProjectTab(page, 'Budget');
  await device.goOffline();
  await addExpense(page, '25');
  await user.setPlan('lapsed');
  await device.goOnline();
  await page.getByText('Your last change needs Newel Plus').waitFor();

  await pressButton(page, 'Subscribe');

  await expect.poll(async () => (await user.home.pullRows()).listRows('expense')).toHaveLength(2);
});

test('after a lapse, the budget is readable and not editable', async ({ page, device }) => {
  const user = await createUserNearBudget();
  await user.setPlan('lapsed');
  await device.launch(user, { today: TODAY });

  await openProjectTab(page, 'Budget');

  await expect(page.getByRole('img', { name: /99% spent/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add expense' })).toBeHidden();
});

test('after a lapse, the owner chooses the editable project', async ({ page, device }) => {
  const user = await createUserWithProject({});
  await user.home.commit([buildSecondProject(user.getId('second'))]);
  await user.setPlan('lapsed');
  await device.launch(user, { today: TODAY });

  await pressButton(page, 'Choose project');
  await page.getByRole('radio', { name: 'Guest bathroom' }).click();
  await page.getByText(/^You can edit this project now/).waitFor();
  await openProjectTab(page, 'Budget');

  await expect(page.getByText('This project is read-only')).toBeVisible();
});
