import { openProjectTab } from '../support/projectTabs';
import type { Scene, SceneContext } from '../support/scene';

const LAPSED_USER = { plan: 'lapsed' } as const;

async function openBudgetPaywall({ page }: SceneContext): Promise<void> {
  await openProjectTab(page, 'Budget');
  await page.getByRole('button', { name: /^The budget is read-only/ }).click();
  await page.getByRole('button', { name: 'Subscribe' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'paywall', isMain: true, user: LAPSED_USER, open: openBudgetPaywall },
  {
    name: 'comparison',
    isMain: true,
    user: LAPSED_USER,
    async open(context) {
      await openBudgetPaywall(context);
      await context.page.getByText('Receipts and documents').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'paywall-projects',
    user: LAPSED_USER,
    async open({ page }) {
      await page.getByRole('button', { name: 'Quick actions' }).click();
      await page.getByRole('button', { name: /^New project/ }).click();
      await page.getByRole('button', { name: 'Subscribe' }).waitFor();
    },
  },
  {
    name: 'purchase-failed',
    user: LAPSED_USER,
    settings: { purchaseOutcome: 'fail' },
    async open(context) {
      await openBudgetPaywall(context);
      await context.page.getByRole('button', { name: 'Subscribe' }).click();
      await context.page.getByText('That didn’t go through').waitFor();
    },
  },
  {
    name: 'purchases-unavailable',
    user: { plan: 'free', home: 'empty' },
    async open({ page }) {
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.evaluate(() => window.preview.services.billing.setPlans([]));
      await page.getByRole('button', { name: /^Free plan/ }).click();
      await page.getByText('Purchases are not available').waitFor();
    },
  },
  {
    name: 'subscribed',
    user: { home: 'empty' },
    async open({ page }) {
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Newel Plus/ }).click();
      await page.getByText('You have Newel Plus').waitFor();
    },
  },
  {
    name: 'notifications-denied',
    user: { home: 'empty' },
    settings: { notificationPermission: 'denied' },
    async open({ page }) {
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.getByRole('switch', { name: 'Recalls' }).scrollIntoViewIfNeeded();
    },
  },
];
