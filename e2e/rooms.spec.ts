import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';
import type { CreateFields, Item } from '@/shared/domain/entities';

import { openProjectMenu, pickCsvFile } from './support/checklistImport';
import { createUser, expect, test, type TestUser } from './support/fixtures';

type ItemFields = Omit<CreateFields<'item'>, 'projectId'>;

/** A project and a 12 × 10 × 8 ft kitchen with 40 sq ft of openings, to which `items` are linked. */
async function createKitchenUser(items: ItemFields[]): Promise<TestUser> {
  const user = await createUser({ plan: 'free' });
  const projectId = user.getId('project');
  const roomId = user.getId('room');
  await user.home.commit([
    createRow('room', roomId, {
      name: 'Kitchen',
      lengthFt: 12,
      widthFt: 10,
      heightFt: 8,
      openingsSqFt: 40,
    }),
    createRow('project', projectId, {
      name: 'Remodel',
      templateKey: 'kitchen',
      startDate: '2026-10-01',
    }),
    createRow('phase', user.getId('phase'), {
      projectId,
      name: 'Finishes',
      order: 0,
      durationDays: 5,
    }),
    ...items.map(item => createRow('item', user.getId(item.name), { projectId, roomId, ...item })),
  ]);
  return user;
}

async function expectStoredItems(user: TestUser, expected: Partial<Item>[]): Promise<void> {
  await expect
    .poll(async () =>
      [...(await user.home.pullRows()).listRows('item')].sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
    )
    .toMatchObject(expected);
}

async function openKitchenCalculator(page: Page, calculator: string): Promise<void> {
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await page.getByRole('button', { name: /^Kitchen/ }).click();
  await page.getByRole('radio', { name: calculator }).click();
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

test('applies 2 gallons to the chosen paint item', async ({ page, device }) => {
  const paint = {
    calcKind: 'paint',
    calcSurface: 'walls',
    quantity: 9,
    unit: 'gal',
    isQuantityManual: true,
  } as const;
  const user = await createKitchenUser([
    { ...paint, name: 'Primer', coatCount: 1 },
    { ...paint, name: 'Wall paint' },
  ]);
  await device.launch(user);
  await openKitchenCalculator(page, 'Paint');

  await expect(page.getByText('2 gallons', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Apply to an item' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Wall paint/ })
    .click();

  await expectStoredItems(user, [
    { name: 'Primer', quantity: 9 },
    { name: 'Wall paint', quantity: 2 },
  ]);
});

test('adds 132 sq ft of flooring to the checklist while offline', async ({ page, device }) => {
  const user = await createKitchenUser([]);
  await device.launch(user);
  await openKitchenCalculator(page, 'Flooring');
  await device.goOffline();

  await expect(page.getByText('120 sq ft + 10% = 132 sq ft')).toBeVisible();
  await page.getByRole('button', { name: 'Add to a checklist' }).click();
  await page.getByRole('button', { name: 'New item in Remodel' }).click();
  await device.goOnline();

  await expectStoredItems(user, [{ name: 'Kitchen flooring', quantity: 132, unit: 'sq ft' }]);
});

test('a room edit updates calculated items and shows the shortfall of an order', async ({
  page,
  device,
}) => {
  const flooring = { calcKind: 'flooring', quantity: 132, unit: 'sq ft' } as const;
  const user = await createKitchenUser([
    { ...flooring, name: 'Cork' },
    { ...flooring, name: 'Oak', status: 'ordered' },
  ]);
  await device.launch(user);
  await openKitchenCalculator(page, 'Area');

  await page.getByRole('button', { name: 'Length: 12 ft' }).click();
  await fillFields(page, { Length: '12', 'Length, inches': '6' });
  await page.getByRole('button', { name: 'Save room' }).click();

  await expect(page.getByText('5.5 sq ft short')).toBeVisible();
  await expectStoredItems(user, [
    { name: 'Cork', quantity: 137.5 },
    { name: 'Oak', quantity: 132 },
  ]);
});

test('measures a metric bathroom', async ({ page, device }) => {
  await device.launch(await createUser({ units: 'metric' }));
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await page.getByRole('button', { name: 'Add a room' }).click();

  await fillFields(page, {
    'Room name': 'Bathroom',
    Length: '2,5',
    Width: '2',
    'Ceiling height': '2.4',
    Openings: '2.1',
  });
  await page.getByRole('button', { name: 'Door', exact: true }).click();
  await page.getByRole('button', { name: 'Save room' }).click();
  await page.getByRole('radio', { name: 'Paint' }).click();

  await expect(page.getByText('2 × (2.5 m + 2 m) × 2.4 m − 4 m² = 17.6 m²')).toBeVisible();
  await expect(page.getByText('4.1 L', { exact: true })).toBeVisible();
});

test('Undo restores a deleted room', async ({ page, device }) => {
  await device.launch(await createKitchenUser([]));
  await openKitchenCalculator(page, 'Area');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Delete room/ }).click();
  await page.getByRole('button', { name: 'Add a room' }).waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Kitchen/ })).toBeVisible();
});

test('imports the other rows and lists the one with a bad quantity', async ({ page, device }) => {
  const user = await createKitchenUser([]);
  await device.launch(user);
  await openProjectMenu(device, user.getId('project'));
  await pickCsvFile(device, [
    'name,quantity,phase',
    'Caulk,3,Finishes',
    'Grout,lots,',
    'Tile,12.5,',
  ]);

  await expect(page.getByText('Row 3 · Grout')).toBeVisible();
  await expect(page.getByText('Quantity “lots” isn’t a number.')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 items' }).click();

  await expectStoredItems(user, [
    { name: 'Caulk', phaseId: user.getId('phase') },
    { name: 'Tile', quantity: 12.5 },
  ]);
});

test('one Undo removes an import of several mutations', async ({ page, device }) => {
  const user = await createKitchenUser([]);
  await device.launch(user);
  await openProjectMenu(device, user.getId('project'));
  await pickCsvFile(device, [
    'name,room',
    ...Array.from({ length: 600 }, (_, index) => `Bolt ${index},Garage`),
  ]);
  await page.getByRole('button', { name: 'Import 600 items' }).click();
  await expect.poll(async () => (await user.home.pullRows()).listRows('item').length).toBe(600);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expectStoredItems(user, []);
});

test('an exported checklist is not doubled by importing it', async ({ page, device }) => {
  const user = await createKitchenUser([{ name: '=SUM(A1)' }, { name: 'Café tile' }]);
  await device.launch(user);
  await openProjectMenu(device, user.getId('project'));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Export CSV/ }).click(),
  ]);

  await page.getByRole('button', { name: 'More actions' }).click();
  await pickCsvFile(device, [await readFile(await download.path(), 'utf8')]);

  await expect(page.getByRole('checkbox', { name: /^=SUM\(A1\)/ })).not.toBeChecked();
  await expect(page.getByRole('button', { name: 'Nothing selected' })).toBeDisabled();
});
