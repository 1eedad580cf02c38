import type { Device } from './support/device';
import { expect, test, type TestUser } from './support/fixtures';
import { createUserWithProject, TODAY } from './support/smallProject';

async function openCheckIn(device: Device): Promise<TestUser> {
  const user = await createUserWithProject({
    status: 'shipped',
    deliveryEstimate: TODAY,
    leadTimeDays: 10,
  });
  await device.launch(user, { today: TODAY });
  await device.page.getByRole('button', { name: 'Check in Shaker cabinets' }).click();
  return user;
}

test('a check-in stores its counts and return deadline', async ({ page, device }) => {
  const user = await openCheckIn(device);

  await page.getByRole('textbox', { name: 'Received' }).fill('12');
  await page.getByRole('textbox', { name: 'Damaged' }).fill('1');
  await page.getByRole('button', { name: /^Return deadline/ }).click();
  await device.pickDate('2027-02-10');
  await page.getByRole('button', { name: 'Check in', exact: true }).click();

  await expect
    .poll(async () => (await user.home.pullRows()).getRow('item', user.getId('item')))
    .toMatchObject({
      status: 'delivered',
      receivedQuantity: 12,
      missingQuantity: 2,
      damagedQuantity: 1,
      returnDeadline: '2027-02-10',
    });
});

test('a shortfall adds a replacement with its own order-by date', async ({ page, device }) => {
  await openCheckIn(device);

  await page.getByRole('textbox', { name: 'Damaged' }).fill('3');
  await expect(page.getByText('Still needed: 3 pieces')).toBeVisible();
  await page.getByRole('button', { name: 'Check in', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Shaker cabinets \(replacement\)/ }),
  ).toContainText('Jan 19');
});

test('more damaged than received is refused', async ({ page, device }) => {
  await openCheckIn(device);

  await page.getByRole('textbox', { name: 'Damaged' }).fill('15');
  await page.getByRole('button', { name: 'Check in', exact: true }).click();

  await expect(page.getByText('Damaged can’t be more than received.')).toBeVisible();
});

test('an item marked as ordered moves from Order next to Deliveries', async ({ page, device }) => {
  await device.launch(await createUserWithProject({ leadTimeDays: 10 }), { today: TODAY });

  await page.getByRole('button', { name: 'See all items to order' }).click();
  await page.getByRole('button', { name: 'Mark Shaker cabinets as ordered' }).click();
  await page.getByRole('button', { name: 'See what’s arriving' }).click();

  await expect(page.getByRole('button', { name: /^Shaker cabinets Arrives Jan 21/ })).toBeVisible();
});
