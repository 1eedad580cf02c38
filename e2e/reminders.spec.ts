import { createRow } from '@/shared/domain/changes';

import { createUser, expect, test } from './support/fixtures';
import { createUserWithReminder } from './support/reminders';

const TODAY = '2027-01-11';

test('a snoozed reminder is due again when the snooze ends', async ({ page, device }) => {
  await device.launch(await createUserWithReminder(TODAY), { today: TODAY });
  await page.getByRole('button', { name: 'Water the lawn Due today', exact: true }).click();
  await page.getByRole('button', { name: 'Snooze' }).click();
  await page.getByRole('button', { name: /^For a week/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Snoozed until Jan 18 · every day')).toBeVisible();

  await device.setToday('2027-01-18');

  await expect(page.getByText('Due today', { exact: true })).toBeVisible();
});

test('a suggestion for an appliance becomes a reminder', async ({ page, device }) => {
  const user = await createUser();
  await user.home.commit([
    createRow('recordEntry', user.getId('entry'), { kind: 'purchase', name: 'Dishwasher' }),
  ]);
  await device.launch(user, { today: TODAY });

  await page.getByRole('button', { name: /^Set up service reminders/ }).click();
  await page.getByRole('button', { name: /^Clean dishwasher filter Dishwasher/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Clean dishwasher filter/ })).toHaveText(
    /Due Feb 10 · every 30 days/,
  );
});

test('a scheduled warranty notification opens its Records entry', async ({ page, device }) => {
  const user = await createUser();
  await user.home.commit([
    createRow('recordEntry', user.getId('entry'), {
      kind: 'purchase',
      name: 'Exhaust fan',
      warrantyUntil: '2027-01-31',
    }),
  ]);
  await device.launch(user, { today: TODAY });
  const link = await page.waitForFunction(
    () =>
      window.preview?.services.notifications
        .listScheduled()
        .find(({ title }) => title === 'Exhaust fan warranty ends in 7 days')?.link,
  );

  await device.tapNotification((await link.jsonValue()) ?? '');

  await expect(page.getByRole('heading', { name: 'Exhaust fan' })).toBeVisible();
});
