import type { Page } from '@playwright/test';

import { addDays, toCalendarDate } from '@/shared/domain/calendarDate';
import { createRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';

import { sendToMailbox } from '../dev/mail/mailboxClient';
import { buildForwardedNotice } from '../dev/mail/sampleMail';
import { createUser, expect, test, type TestUser } from './support/fixtures';

const TRACKING_NUMBER = '1Z999AA10123456784';
const ORDER = { vendor: 'Northfield Cabinets', orderNumber: 'NF-20418', itemNames: [] };

const startDate = addDays(toCalendarDate(Date.now()), 20);

/** Creates a user whose project starts on `startDate` with a phase that needs one item. */
async function createUserWithItem(fields: Partial<Item>): Promise<TestUser> {
  const user = await createUser({ plan: 'free' });
  const [projectId, phaseId] = [user.getId('project'), user.getId('phase')];
  await user.home.commit([
    createRow('project', projectId, { name: 'Kitchen', templateKey: 'kitchen', startDate }),
    createRow('phase', phaseId, { projectId, name: 'Cabinets', order: 0, durationDays: 5 }),
    createRow('item', user.getId('item'), { projectId, phaseId, name: 'Base cabinets', ...fields }),
  ]);
  return user;
}

async function pullItem(user: TestUser): Promise<Item | undefined> {
  return (await user.home.pullRows()).getRow('item', user.getId('item'));
}

async function openMailbox(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Mailbox/ }).click();
  await expect(page.getByText('No mail yet')).toBeVisible();
}

test('a forwarded shipping notice ships the item with its tracking number', async ({
  page,
  device,
}) => {
  const user = await createUserWithItem({ status: 'ordered', trackingNumber: TRACKING_NUMBER });
  await device.launch(user);
  await openMailbox(page);

  const order = { ...ORDER, trackingNumber: TRACKING_NUMBER, arrivalDate: startDate };
  await sendToMailbox(user.api, buildForwardedNotice('shipment', order));
  await page.getByRole('button', { name: /^Base cabinets Shipped · arrives/ }).click();

  await expect(page.getByText('was Ordered')).toBeVisible();
  expect(await pullItem(user)).toMatchObject({
    status: 'shipped',
    trackingNumber: TRACKING_NUMBER,
    carrier: 'UPS',
    deliveryEstimate: startDate,
  });
});

test('a delay notice leads to a rescheduled project', async ({ page, device }) => {
  const user = await createUserWithItem({
    status: 'ordered',
    orderNumber: ORDER.orderNumber,
    deliveryEstimate: startDate,
  });
  await device.launch(user);
  const arrivalDate = addDays(startDate, 4);

  await sendToMailbox(user.api, buildForwardedNotice('delay', { ...ORDER, arrivalDate }));
  await page.getByRole('button', { name: /^Base cabinets: 4 days late/ }).click();
  await page.getByRole('button', { name: 'Apply the new schedule' }).click();

  await expect(page.getByText(/^Schedule updated/)).toBeVisible();
  await expect
    .poll(async () => (await user.home.pullRows()).getRow('project', user.getId('project')))
    .toMatchObject({ startDate: arrivalDate });
});

test('an unmatched confirmation is assigned in one tap, and undone', async ({ page, device }) => {
  const user = await createUserWithItem({});
  await device.launch(user);
  await openMailbox(page);

  const order = { ...ORDER, itemNames: ['Shaker cabinet, 24 in'] };
  await sendToMailbox(user.api, buildForwardedNotice('confirmation', order));
  await page.getByRole('button', { name: 'Match to Base cabinets' }).click();
  await expect(page.getByText('Matched to Base cabinets')).toBeVisible();
  expect(await pullItem(user)).toMatchObject({ status: 'ordered', orderNumber: 'NF-20418' });

  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(page.getByText('Changes undone')).toBeVisible();
  expect(await pullItem(user)).toMatchObject({ status: 'to_order', orderNumber: null });
});
