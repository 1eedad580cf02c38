import { expect } from '@playwright/test';

import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'create',
    isMain: true,
    user: { home: 'none' },
    open: ({ page }) => expect(page.getByRole('button', { name: 'Create home' })).toBeVisible(),
  },
  {
    name: 'none',
    user: { home: 'none' },
    async open({ page }) {
      await page.getByRole('button', { name: 'Close' }).click();
      await expect(page.getByRole('heading', { name: 'Start with your home' })).toBeVisible();
    },
  },
  {
    name: 'not-downloaded',
    user: { home: 'empty' },
    settings: { isOnline: false },
    open: ({ page }) => expect(page.getByText('We couldn’t load your home')).toBeVisible(),
  },
  {
    name: 'switcher',
    user: { home: 'empty' },
    async prepare({ api, getId }) {
      await api.post('/homes', {
        id: getId('cabin'),
        name: 'Lake cabin',
        units: 'imperial',
        currency: 'USD',
      });
    },
    async open({ page }) {
      await page.getByRole('button', { name: 'Switch home' }).click();
      await expect(page.getByRole('radio', { name: /Lake cabin/ })).toBeVisible();
    },
  },
];
