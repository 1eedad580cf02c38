import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './users';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

/** Starts and ends on the dashboard. */
export async function renameHome(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: /^Home name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

/** Gives `page` Chromium's virtual authenticator, which approves every ceremony. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
