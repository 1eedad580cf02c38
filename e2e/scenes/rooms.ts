import type { Page } from '@playwright/test';

import { updateRow } from '@/shared/domain/changes';

import type { Scene } from '../support/scene';

async function openRooms(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await page.getByRole('heading', { name: 'Rooms' }).waitFor();
}

async function openCalculator(page: Page, roomName: string, calculator: string): Promise<void> {
  await openRooms(page);
  await page.getByRole('button', { name: new RegExp(`^${roomName}`) }).click();
  await page.getByRole('radio', { name: calculator }).click();
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, open: ({ page }) => openRooms(page) },
  { name: 'list-empty', user: { home: 'empty' }, open: ({ page }) => openRooms(page) },
  {
    name: 'new-room-errors',
    isMain: true,
    user: { home: 'empty' },
    async open({ page }) {
      await openRooms(page);
      await page.getByRole('button', { name: 'Add a room' }).click();
      await page.getByRole('textbox', { name: 'Length', exact: true }).fill('240');
      await page.getByRole('button', { name: 'Save room' }).click();
      await page.getByText('Enter a name.').waitFor();
    },
  },
  {
    name: 'flooring',
    isMain: true,
    open: ({ page }) => openCalculator(page, 'Kitchen', 'Flooring'),
  },
  { name: 'paint', open: ({ page }) => openCalculator(page, 'Kitchen', 'Paint') },
  { name: 'unmeasured', open: ({ page }) => openCalculator(page, 'Pantry', 'Area') },
  {
    name: 'diagonal-tile-metric',
    user: { units: 'metric' },
    async open({ page }) {
      await openCalculator(page, 'Living room', 'Tile');
      await page.getByRole('radio', { name: 'Diagonal' }).click();
    },
  },
  {
    name: 'apply-choice',
    async open({ page }) {
      await openCalculator(page, 'Living room', 'Paint');
      await page.getByRole('button', { name: 'Add to a checklist' }).click();
      await page.getByRole('button', { name: /^New item in/ }).waitFor();
    },
  },
  {
    name: 'measurements',
    async open({ page }) {
      await openCalculator(page, 'Kitchen', 'Area');
      await page.getByRole('button', { name: /^Length/ }).click();
      await page.getByRole('textbox', { name: 'Length', exact: true }).fill('15');
      await page.getByText(/^This updates/).waitFor();
    },
  },
  {
    name: 'shortfall',
    prepare: ({ home, getId }) =>
      home.commit([updateRow('item', getId('item.flooring'), { status: 'ordered', quantity: 5 })]),
    async open({ page }) {
      await openCalculator(page, 'Kitchen', 'Area');
      await page.getByRole('button', { name: /^Wall paint/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'item-shortfall',
    prepare: ({ home, getId }) =>
      home.commit([updateRow('item', getId('item.flooring'), { status: 'ordered', quantity: 5 })]),
    async open({ page }) {
      await openCalculator(page, 'Kitchen', 'Area');
      await page.getByRole('button', { name: /^Oak flooring/ }).click();
      await page.getByRole('button', { name: /^Kitchen needs/ }).scrollIntoViewIfNeeded();
    },
  },
];
