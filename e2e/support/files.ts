import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { readMedia } from '../../dev/demo/media/upload';
import type { Device } from './device';
import { openProjectTab } from './projectTabs';

export const RECEIPT_PDF = {
  name: 'Cabinet receipt.pdf',
  mimeType: 'application/pdf',
  buffer: readMedia('cabinet-receipt.pdf'),
};
export const TILE_PHOTO = {
  name: 'IMG_0042.jpg',
  mimeType: 'image/jpeg',
  buffer: readMedia('zellige.jpg'),
};

type ChosenFile = Parameters<Device['pickFile']>[1];

export function openFilesTab(page: Page): Promise<void> {
  return openProjectTab(page, 'Files');
}

export async function openInspiration(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Inspiration' }).click();
}

export async function openBoard(page: Page, boardName: string): Promise<void> {
  await openInspiration(page);
  await page.getByRole('button', { name: new RegExp(`^${boardName}`) }).click();
}

/** Adds `file` in the Files tab, which then asks for its name and type. */
export async function addDocument(device: Device, file: ChosenFile): Promise<void> {
  const { page } = device;
  await page.getByRole('button', { name: 'Add a file' }).click();
  await device.pickFile(() => page.getByRole('button', { name: 'Choose a file' }).click(), file);
}

export async function addPhotoPin(device: Device, file: ChosenFile): Promise<void> {
  const { page } = device;
  await page.getByRole('button', { name: 'Add a pin' }).click();
  await device.pickFile(() => page.getByRole('button', { name: 'Take a photo' }).click(), file);
  await page.getByRole('button', { name: 'Photo', exact: true }).first().waitFor();
}

export async function addLinkPin(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a pin' }).click();
  await page.getByRole('button', { name: 'Pin a product page' }).click();
  await page.getByRole('textbox', { name: 'Web address' }).fill(text);
  await page.getByRole('button', { name: 'Pin page' }).click();
}

/** Presses Open on a file's preview, and returns what the system viewer receives. */
export async function readOpenedFile(page: Page): Promise<{ name: string; content: Buffer }> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function waitForImages(page: Page, count: number): Promise<void> {
  await page
    .locator('img[src^="blob:"]')
    .nth(count - 1)
    .waitFor({ state: 'attached' });
}
