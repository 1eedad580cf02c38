import type { Locator, Page } from '@playwright/test';

import type { CalendarDate } from '@/shared/domain/calendarDate';

import type { Device } from './device';

const SCROLL_STEP_PIXELS = 400;
const MAX_SCROLL_STEP_COUNT = 30;

/** Starts on the dashboard's empty state, and ends on the new project's Schedule tab. */
export async function createKitchenProject(device: Device, startDate: CalendarDate): Promise<void> {
  const { page } = device;
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: /^Start date/ }).click();
  await device.pickDate(startDate);
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();
}

/** Scrolls the virtualized checklist down until it renders the item's row. */
export async function findItemRow(page: Page, itemName: string): Promise<Locator> {
  const row = page.getByRole('button', { name: new RegExp(`^${itemName}`) });
  await page.getByRole('radio', { name: /^All / }).hover();
  await page.mouse.move(100, 400);
  for (let step = 0; step < MAX_SCROLL_STEP_COUNT && !(await row.isVisible()); step += 1) {
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await page.waitForTimeout(100);
  }
  return row;
}

export async function openItem(page: Page, itemName: string): Promise<void> {
  await (await findItemRow(page, itemName)).click();
  await page.getByRole('heading', { name: itemName }).waitFor();
}
