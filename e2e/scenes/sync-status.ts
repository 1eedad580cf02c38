import { expect } from '@playwright/test';

import { openSettings } from '../support/accountActions';
import type { Scene } from '../support/scene';
import { causeRefusal, editOffline } from '../support/syncStates';

const user = { home: 'empty' } as const;

export const scenes: Scene[] = [
  {
    name: 'synced',
    user,
    async open({ page }) {
      await openSettings(page);
      await page.getByRole('button', { name: /Everything is saved/ }).click();
      await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled();
    },
  },
  {
    name: 'offline-indicator',
    user,
    async open({ page, device }) {
      await editOffline(device);
      await expect(page.getByRole('button', { name: 'Offline · 1 change waiting' })).toBeVisible();
    },
  },
  {
    name: 'offline',
    user,
    async open({ page, device }) {
      await editOffline(device);
      await page.getByRole('button', { name: /^Offline/ }).click();
      await expect(page.getByRole('heading', { name: 'Waiting to sync' })).toBeVisible();
    },
  },
  {
    name: 'refused',
    isMain: true,
    user,
    async open(context) {
      await causeRefusal(context.device, context.user);
      await context.page.getByRole('button', { name: '1 change wasn’t saved' }).click();
      await expect(context.page.getByRole('button', { name: /^Retry/ })).toBeVisible();
    },
  },
];
