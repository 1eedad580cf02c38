import { toCalendarDate } from '@/shared/domain/calendarDate';
import { createRow, deleteRow, updateRow } from '@/shared/domain/changes';

import { findItemRow, openItem } from '../support/planning';
import { openProjectTab } from '../support/projectTabs';
import type { Scene } from '../support/scene';

function createItemScene(name: string, itemName: string, buttonName?: RegExp): Scene {
  return {
    name,
    async open({ page }) {
      await openProjectTab(page, 'Checklist');
      await openItem(page, itemName);
      if (buttonName) {
        await page.getByRole('button', { name: buttonName }).click();
      }
    },
  };
}

function createFilterScene(name: string, filterName: RegExp): Scene {
  return {
    name,
    async open({ page }) {
      await openProjectTab(page, 'Checklist');
      await page.getByRole('radio', { name: filterName }).click();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, open: ({ page }) => openProjectTab(page, 'Checklist') },
  { ...createFilterScene('to-order', /^To order/), isMain: true },
  {
    ...createFilterScene('empty-filter', /^Shipped/),
    prepare: ({ home, getId }) =>
      home.commit(
        ['item.cabinets', 'item.underlayment'].map(key =>
          updateRow('item', getId(key), { status: 'delivered' }),
        ),
      ),
  },
  {
    name: 'empty',
    async prepare({ home, getId }) {
      const items = (await home.pullRows()).listRowsBy(
        'item',
        'projectId',
        getId('project.kitchen'),
      );
      await home.commit(items.map(item => deleteRow('item', item.id)));
    },
    open: ({ page }) => openProjectTab(page, 'Checklist'),
  },
  {
    name: 'pending-edit',
    async open({ page, device }) {
      await openProjectTab(page, 'Checklist');
      await device.goOffline();
      await (await findItemRow(page, 'Recessed light trims')).click({ delay: 800 });
      await page.getByRole('button', { name: 'Mark as ordered' }).click();
      await page.getByRole('img', { name: 'Waiting to sync' }).waitFor();
    },
  },
  {
    name: 'read-only',
    async prepare({ home, getId, setPlan }) {
      const projectId = getId('project.basement');
      await home.commit([
        createRow('project', projectId, {
          name: 'Basement finish',
          templateKey: 'basement',
          startDate: toCalendarDate(Date.now()),
        }),
        createRow('item', getId('item.sump-pump'), { projectId, name: 'Sump pump', unit: 'each' }),
      ]);
      await setPlan('lapsed');
    },
    open: ({ page }) => openProjectTab(page, 'Checklist', 'Basement finish'),
  },
  {
    name: 'row-menu',
    async open({ page }) {
      await openProjectTab(page, 'Checklist');
      await (await findItemRow(page, 'Wall paint')).click({ delay: 800 });
    },
  },
  {
    name: 'add-item',
    async open({ page }) {
      await openProjectTab(page, 'Checklist');
      await page.getByRole('button', { name: 'Add item' }).click();
    },
  },
  { ...createItemScene('item-shipped', 'Shaker cabinets'), isMain: true },
  createItemScene('item-to-order', 'Quartz countertop'),
  {
    name: 'item-product',
    async open({ page }) {
      await openProjectTab(page, 'Checklist');
      await openItem(page, 'Induction range');
      await page.getByRole('button', { name: /^Serial number/ }).scrollIntoViewIfNeeded();
    },
  },
  createItemScene('lead-time', 'Oak flooring', /^Order by/),
  createItemScene('quantity', 'Oak flooring', /^Quantity/),
  createItemScene('tracking', 'Underlayment', /^Tracking/),
  createItemScene('warranty', 'Shaker cabinets', /^Warranty/),
  createItemScene('paint-color', 'Wall paint', /^Soft Linen/),
];
