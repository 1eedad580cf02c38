import type { Page } from '@playwright/test';

export async function openRecords(page: Page, roomName?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('heading', { name: 'Records', exact: true }).waitFor();
  if (roomName) await page.getByRole('radio', { name: roomName }).click();
}

/** Starts on the Records tab. */
export async function openNewEntryForm(page: Page, typeLabel: string): Promise<void> {
  await page.getByRole('button', { name: 'Add to Records' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${typeLabel}`) })
    .click();
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor();
}

/** Starts on the Records tab, and ends on the new entry. */
export async function addEntry(
  page: Page,
  typeLabel: string,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  await openNewEntryForm(page, typeLabel);
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('heading', { name: 'Details' }).waitFor();
}

/** Starts on the dashboard, with every phase of "Kitchen remodel" done. */
export async function openCompletion(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Kitchen remodel/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Complete project' }).click();
  await page.getByText('Time taken').waitFor();
}

/** Starts on the completion screen, and ends on the Records tab. */
export async function submitCompletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByRole('button', { name: 'Open Records' }).click();
}
