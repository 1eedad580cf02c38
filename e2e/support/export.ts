import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openRecords } from './records';

export async function openExport(page: Page): Promise<void> {
  await openRecords(page);
  await page.getByRole('button', { name: 'Export this home' }).click();
}

/** Presses a button that shares a file, and returns the file's content. */
export async function readSharedFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readFile(await download.path());
}
