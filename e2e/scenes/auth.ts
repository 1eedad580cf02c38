import { expect } from '@playwright/test';

import { requestCode, signInWithCode } from '../support/accountActions';
import type { Scene } from '../support/scene';
import { causeExpiredSession } from '../support/syncStates';

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    isMain: true,
    isSignedOut: true,
    open: ({ page }) => expect(page.getByLabel('E-mail address')).toBeVisible(),
  },
  {
    name: 'sign-in-offline',
    isSignedOut: true,
    settings: { isOnline: false },
    open: ({ page }) => expect(page.getByText('Signing in needs a connection.')).toBeVisible(),
  },
  {
    name: 'code',
    isMain: true,
    isSignedOut: true,
    async open({ page, user }) {
      await requestCode(page, user.email);
      await page.getByLabel('6-digit code').fill('482');
    },
  },
  {
    name: 'code-refused',
    isSignedOut: true,
    async open({ page, user }) {
      await requestCode(page, user.email);
      await page.getByLabel('6-digit code').fill('000000');
      await expect(page.getByText('That code is invalid or expired.')).toBeVisible();
    },
  },
  {
    name: 'passkey-offer',
    isSignedOut: true,
    user: { home: 'empty' },
    async open({ page, user }) {
      await signInWithCode(page, user.email);
      await page.getByRole('button', { name: 'Add a passkey' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'session-expired',
    user: { home: 'empty' },
    async open({ page, device, user }) {
      await causeExpiredSession(device, user);
      await page.getByRole('button', { name: /Sign in to keep syncing/ }).click();
      await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
    },
  },
];
