import { updateRow } from '@/shared/domain/changes';
import { toMilliunits } from '@/shared/domain/money';

import { buildExpenseCreation, buildSecondProject } from '../support/budget';
import { createKitchenProject } from '../support/planning';
import { openProjectTab } from '../support/projectTabs';
import type { Scene, SceneContext } from '../support/scene';

/** Opens the kitchen's budget, then presses the first button that matches each name in turn. */
function createBudgetPath(...buttonNames: (string | RegExp)[]): Scene['open'] {
  return async ({ page }) => {
    await openProjectTab(page, 'Budget');
    for (const name of buttonNames) {
      await page.getByRole('button', { name, exact: true }).first().click();
    }
  };
}

async function openNewBudget({ page, device }: SceneContext): Promise<void> {
  await createKitchenProject(device, '2027-06-01');
  await page.getByRole('tab', { name: 'Budget' }).click();
}

const CABINETS_PATH = [/^Cabinetry/, /^Shaker cabinets Shipped/];

export const scenes: Scene[] = [
  { name: 'overview', isMain: true, open: createBudgetPath() },
  {
    name: 'payments',
    isMain: true,
    async open({ page }) {
      await openProjectTab(page, 'Budget');
      await page.getByRole('button', { name: 'See all expenses' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'labor-and-setup',
    async open({ page }) {
      await openProjectTab(page, 'Budget');
      await page.getByRole('button', { name: /^Professionals/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'over-budget',
    prepare: ({ home, getId }) =>
      home.commit([buildExpenseCreation(getId('project.kitchen'), 21_450.5)]),
    open: createBudgetPath(),
  },
  { name: 'empty', user: { home: 'empty' }, open: openNewBudget },
  { name: 'locked', user: { home: 'empty', plan: 'free' }, open: openNewBudget },
  {
    name: 'spread',
    user: { home: 'empty' },
    async open(context) {
      const { page } = context;
      await openNewBudget(context);
      await page.getByRole('button', { name: 'Set a budget' }).click();
      await page.getByRole('textbox', { name: 'Total budget' }).fill('40000');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByRole('button', { name: /^Fill in the estimates/ }).click();
    },
  },
  { name: 'read-only', user: { plan: 'lapsed' }, open: createBudgetPath() },
  {
    name: 'read-only-expense',
    user: { plan: 'lapsed' },
    open: createBudgetPath(/^Electrical: Deposit/),
  },
  {
    name: 'read-only-project',
    async prepare({ home, getId, setPlan }) {
      await home.commit([buildSecondProject(getId('project.second'))]);
      await setPlan('lapsed');
    },
    open: ({ page }) => page.getByText('1 project is read-only').waitFor(),
  },
  {
    name: 'mark-paid',
    prepare: ({ home, getId }) =>
      home.commit([
        updateRow('item', getId('item.countertop'), { actualCost: toMilliunits(3650) }),
        updateRow('item', getId('item.pendants'), { actualCost: toMilliunits(340) }),
      ]),
    open: createBudgetPath(/^2 priced items/),
  },
  { name: 'limits', open: createBudgetPath(/^Total budget/) },
  { name: 'category', isMain: true, open: createBudgetPath(/^Appliance/) },
  { name: 'expenses', open: createBudgetPath('See all expenses') },
  { name: 'new-expense', isMain: true, open: createBudgetPath('Add expense', 'Save expense') },
  { name: 'labor-expense', open: createBudgetPath(/^Electrical: Deposit/) },
  { name: 'refund', open: createBudgetPath(/^Kitchen faucet/, 'Record refund') },
  { name: 'labor-entry', isMain: true, open: createBudgetPath(/^Carpentry Millbrook/) },
  { name: 'new-labor-entry', open: createBudgetPath('Add labor') },
  { name: 'labor-payment', open: createBudgetPath(/^Carpentry Millbrook/, /^Final payment/) },
  { name: 'professionals', open: createBudgetPath(/^Professionals/) },
  { name: 'professional', open: createBudgetPath(/^Professionals/, /^Brightline Electric/) },
  {
    name: 'item-cost',
    async open(context) {
      await createBudgetPath(...CABINETS_PATH)(context);
      await context.page.getByRole('button', { name: 'Record refund' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'item-price', open: createBudgetPath(...CABINETS_PATH, /^Price:/) },
  {
    name: 'digest-banner',
    settings: { notificationPermission: 'denied' },
    open: ({ page }) => page.getByText(/things? to order/).waitFor(),
  },
];
