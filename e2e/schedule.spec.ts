import type { Page } from '@playwright/test';

import { updateRow } from '@/shared/domain/changes';

import type { Device } from './support/device';
import {
  beginDurationDrag,
  dragPhaseDuration,
  getBoundingBox,
  getPhaseRow,
} from './support/dragPhaseDuration';
import { expect, test, type TestUser } from './support/fixtures';
import { createUserWithProject, TODAY } from './support/smallProject';

const LATE_ITEM = { status: 'shipped', deliveryEstimate: '2027-02-05' } as const;

async function openSchedule(device: Device, user: TestUser): Promise<void> {
  await device.launch(user, { today: TODAY });
  await device.page.getByRole('button', { name: /^Kitchen remodel/ }).click();
  await expect(getPhaseRow(device.page, 'Cabinets')).toBeVisible();
}

async function applyForecast(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Shaker cabinets: 4 days late/ }).click();
  await page.getByRole('button', { name: 'Apply the new schedule' }).click();
  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 5 – 10');
}

async function readPhase(user: TestUser, name: string) {
  return (await user.home.pullRows()).getRow('phase', user.getId(name));
}

test('a drag previews its effect, and stores it on release', async ({ page, device }) => {
  const user = await createUserWithProject({ leadTimeDays: 5 });
  await openSchedule(device, user);

  await beginDurationDrag(page, 'Flooring', 3);
  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 4 – 9');
  await expect(page.getByText('Finish moves to Feb 9. 1 order date moves too.')).toBeVisible();
  expect(await readPhase(user, 'Flooring')).toMatchObject({ durationDays: 12 });

  await page.mouse.up();
  await expect.poll(() => readPhase(user, 'Flooring')).toMatchObject({ durationDays: 15 });
});

test('offline edits to different phases on two devices merge', async ({ device, createDevice }) => {
  const user = await createUserWithProject({ status: 'delivered' });
  const otherDevice = await createDevice();
  const devices = [device, otherDevice];
  for (const each of devices) {
    await openSchedule(each, user);
    await each.goOffline();
  }

  await device.page.getByRole('button', { name: 'Increase duration of Rough-in' }).click();
  await dragPhaseDuration(otherDevice.page, 'Flooring', 2);
  await Promise.all(devices.map(each => each.goOnline()));

  for (const { page } of devices) {
    await expect(getPhaseRow(page, 'Flooring')).toContainText('Jan 21 – Feb 3');
    await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 4 – 9');
  }
});

test('a phase is added at the chosen position', async ({ page, device }) => {
  await openSchedule(device, await createUserWithProject({ status: 'delivered' }));

  await page.getByRole('button', { name: 'Add phase' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Inspection');
  await page.getByRole('button', { name: /^Position/ }).click();
  await page.getByRole('radio', { name: 'After Rough-in' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(getPhaseRow(page, 'Inspection')).toContainText('Jan 20 – 22');
  await expect(getPhaseRow(page, 'Flooring')).toContainText('Jan 23 – Feb 3');
});

test('moving the start of a phase leaves a gap before it', async ({ page, device }) => {
  await openSchedule(device, await createUserWithProject({ status: 'delivered' }));

  await getPhaseRow(page, 'Flooring').click();
  await page.getByRole('button', { name: 'Edit Flooring' }).click();
  await page.getByRole('button', { name: 'Move the start' }).click();
  await page.getByRole('button', { name: /^Start date/ }).click();
  await device.pickDate('2027-01-22');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getPhaseRow(page, 'Rough-in')).toContainText('Jan 10 – 19');
  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 3 – 8');
});

test('Undo reverts an applied forecast', async ({ page, device }) => {
  await openSchedule(device, await createUserWithProject(LATE_ITEM));
  await applyForecast(page);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 1 – 6');
});

test('an item that comes early frees the days that waited for it', async ({ page, device }) => {
  const user = await createUserWithProject(LATE_ITEM);
  await openSchedule(device, user);
  await applyForecast(page);

  await user.home.commit([
    updateRow('item', user.getId('item'), { deliveryEstimate: '2027-02-02' }),
  ]);
  await page.getByRole('button', { name: 'Start Feb 2' }).click();

  await expect(getPhaseRow(page, 'Cabinets')).toContainText('Feb 2 – 7');
});

test.describe('a touch on the duration handle', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 560 } });

  /** Returns how far the handle moved vertically, which is how far the list scrolled. */
  async function swipeHandle(page: Page, distance: { x: number; y: number }): Promise<number> {
    const handle = page.getByRole('slider');
    await handle.hover();
    const before = await getBoundingBox(handle);
    const session = await page.context().newCDPSession(page);
    const getTouchPoints = (progress: number) => [
      {
        x: before.x + before.width / 2 + distance.x * progress,
        y: before.y + before.height / 2 + distance.y * progress,
      },
    ];
    const sendTouch = async (type: 'touchStart' | 'touchMove', progress: number) => {
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: getTouchPoints(progress),
      });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    };
    await sendTouch('touchStart', 0);
    for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) await sendTouch('touchMove', progress);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    return (await getBoundingBox(handle)).y - before.y;
  }

  test('scrolls the list when it moves vertically', async ({ page, device }) => {
    await openSchedule(device, await createUserWithProject({ status: 'delivered' }));

    expect(await swipeHandle(page, { x: 0, y: -60 })).toBeLessThan(0);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '10');
  });

  test('changes the duration when it moves sideways', async ({ page, device }) => {
    await openSchedule(device, await createUserWithProject({ status: 'delivered' }));

    expect(await swipeHandle(page, { x: 60, y: -8 })).toBeCloseTo(0);
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '10');
  });
});
