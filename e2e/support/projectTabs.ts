import type { Page } from '@playwright/test';

/** Opens a tab of the kitchen project from the dashboard. */
export async function openKitchenTab(page: Page, tabName: string): Promise<void> {
  await page
    .getByRole('button', { name: /^Kitchen remodel(?! is | has )/ })
    .first()
    .click();
  await page.getByRole('tab', { name: tabName }).click();
}
