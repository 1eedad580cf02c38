import { createRow } from '@/shared/domain/changes';
import type { CreateFields } from '@/shared/domain/entities';

import { createUser, expect, test, type TestUser } from './support/fixtures';

const TODAY = '2027-01-11';

async function createUserWithReminder(
  fields: Partial<CreateFields<'reminder'>> = {},
): Promise<TestUser> {
  const user = await createUser({ plan: 'free' });
  await user.home.commit([
    createRow('reminder', user.getId('reminder'), {
      title: 'Water the lawn',
      intervalDays: 1,
      nextDue: TODAY,
      ...fields,
    }),
  ]);
  return user;
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  // Daylight saving ends on 2026-11-01: the day has 25 hours, and its end is November 2 in UTC.
  for (const instant of ['2026-11-01T00:10:00-04:00', '2026-11-01T23:30:00-05:00']) {
    test(`a daily reminder completed at ${instant} is next due on 2026-11-02`, async ({
      page,
      device,
    }) => {
      const user = await createUserWithReminder({ nextDue: '2026-10-30' });
      await device.launch(user, { clockOffsetMs: Date.parse(instant) - Date.now() });

      await page.getByRole('button', { name: 'Mark Water the lawn as done' }).click();

      await expect
        .poll(async () => (await user.home.pullRows()).getRow('reminder', user.getId('reminder')))
        .toMatchObject({ nextDue: '2026-11-02' });
    });
  }
});

test('a snoozed reminder is due again when the snooze ends', async ({ page, device }) => {
  await device.launch(await createUserWithReminder(), { today: TODAY });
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
