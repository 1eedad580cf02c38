import { expect } from '@playwright/test';

import { addVirtualAuthenticator, openSettings } from '../support/accountActions';
import type { Scene } from '../support/scene';
import { editOffline } from '../support/syncStates';

const user = { home: 'empty' } as const;

export const scenes: Scene[] = [
  {
    name: 'settings',
    isMain: true,
    user,
    async open({ page }) {
      await openSettings(page);
      await expect(page.getByRole('button', { name: /^Home name/ })).toBeVisible();
    },
  },
  {
    name: 'passkeys',
    user,
    async open({ page }) {
      await addVirtualAuthenticator(page);
      await openSettings(page);
      await page.getByRole('button', { name: /^Add a passkey/ }).click();
      await expect(page.getByRole('button', { name: 'Remove Passkey' })).toBeVisible();
    },
  },
  {
    name: 'sign-out-warning',
    user,
    async open({ page, device }) {
      await editOffline(device);
      await openSettings(page);
      await page.getByRole('button', { name: 'Sign out' }).click();
      await expect(page.getByText('1 change hasn’t synced yet.')).toBeVisible();
    },
  },
  {
    name: 'recovery',
    isSignedOut: true,
    async open({ page }) {
      const emailField = page.getByLabel('E-mail address');
      await emailField.waitFor();
      await page.evaluate(() => {
        // React logs the error that the boundary catches, and any logged error fails a scene.
        console.error = () => undefined;
        window.preview.services.passkeys.isSupported = () => {
          throw new Error('Injected render failure');
        };
      });
      await emailField.fill('a');
      await expect(page.getByRole('button', { name: 'Download my data again' })).toBeVisible();
    },
  },
  {
    name: 'delete-account',
    user,
    async open({ page }) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Delete account' }).click();
      await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
    },
  },
];
