import { expect } from '@playwright/test';

import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'renovating',
    isMain: true,
    open: ({ page }) => expect(page.getByRole('heading', { name: 'Order next' })).toBeVisible(),
  },
  {
    name: 'later-sections',
    open: ({ page }) =>
      page.getByRole('heading', { name: 'Around the house' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'no-project',
    isMain: true,
    user: { plan: 'free', home: 'empty' },
    open: ({ page }) => expect(page.getByText('Create your first project')).toBeVisible(),
  },
  {
    name: 'quick-actions',
    open: ({ page }) => page.getByRole('button', { name: 'Quick actions' }).click(),
  },
];
