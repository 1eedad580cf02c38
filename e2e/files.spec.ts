import type { Page } from '@playwright/test';

import { createRow, updateRow } from '@/shared/domain/changes';
import type { InspirationPin } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

import { uploadContent } from '../dev/demo/media/upload';
import {
  addDocument,
  addLinkPin,
  addPhotoPin,
  openBoard,
  openFilesTab,
  readOpenedFile,
  RECEIPT_PDF,
  TILE_PHOTO,
} from './support/files';
import { createUser, expect, test, type TestUser } from './support/fixtures';
import {
  createUserWithNote,
  fillAndAutosave,
  openNote,
  pullNoteBodies,
  submitText,
} from './support/notes';
import { openProjectTab } from './support/projectTabs';
import { waitForRender } from './support/scene';
import { createUserWithProject } from './support/smallProject';

const LARGE_BOARD_PIN_COUNT = 500;
/** About eight tiles are visible, and the list mounts a few rows beyond them. */
const MAX_LOADED_THUMBNAIL_COUNT = 24;

async function addBoard(user: TestUser): Promise<TestUser> {
  await user.home.commit([createRow('board', user.getId('board'), { name: 'Tile' })]);
  return user;
}

async function pullPins(user: TestUser): Promise<readonly InspirationPin[]> {
  return (await user.home.pullRows()).listRows('inspirationPin');
}

/** Creates photo pins that all refer to one upload, which the app cannot tell from many. */
async function addUploadedPins(user: TestUser, count: number): Promise<void> {
  const pinIds = Array.from({ length: count }, createId);
  const [firstId = '', ...otherIds] = pinIds;
  await user.home.commit(
    pinIds.map((id, index) =>
      createRow('inspirationPin', id, {
        boardId: user.getId('board'),
        kind: 'photo',
        title: `Pin ${index + 1}`,
        createdAt: new Date(Date.UTC(2027, 0, 1) - index * 1000).toISOString(),
      }),
    ),
  );
  await uploadContent(user, 'inspirationPin', firstId, TILE_PHOTO.buffer);
  const storageKey = (await user.home.pullRows()).getRow('inspirationPin', firstId)?.storageKey;
  await user.home.commit(otherIds.map(id => updateRow('inspirationPin', id, { storageKey })));
}

async function drawPhoto(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    size => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

test('a receipt added offline survives a restart and opens on a second device', async ({
  page,
  device,
  createDevice,
}) => {
  const user = await createUserWithProject({});
  await device.launch(user);
  await openFilesTab(page);
  await device.goOffline();
  await addDocument(device, { ...RECEIPT_PDF, name: 'Reçu café.pdf' });
  await page.getByRole('radio', { name: 'Receipt', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await device.restart();
  await openFilesTab(page);
  await expect(page.getByRole('button', { name: /^Reçu café.*Waiting/ })).toBeVisible();
  await device.goOnline();
  await expect(page.getByRole('button', { name: /^Reçu café.*KB$/ })).toBeVisible();

  const secondDevice = await createDevice();
  await secondDevice.launch(user);
  await openFilesTab(secondDevice.page);
  await secondDevice.page.getByRole('button', { name: /^Reçu café/ }).click();
  expect(await readOpenedFile(secondDevice.page)).toEqual({
    name: 'Reçu café.pdf',
    content: RECEIPT_PDF.buffer,
  });
});

test('a denied camera offers the file picker', async ({ page, device }) => {
  await device.launch(await createUserWithProject({}), { isCameraAllowed: false });
  await openFilesTab(page);

  await page.getByRole('button', { name: 'Add a file' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await device.pickFile(() => device.answerDialog('Choose a file'), RECEIPT_PDF);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(RECEIPT_PDF.name);
});

test('a pin tagged with an item shows on that item', async ({ page, device }) => {
  await device.launch(await addBoard(await createUserWithProject({})));
  await openBoard(page, 'Tile');
  await addPhotoPin(device, TILE_PHOTO);

  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await page.getByRole('button', { name: 'Tag a room or item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Green tile');
  await page.getByRole('button', { name: 'Tag items' }).click();
  await page.getByRole('checkbox', { name: /^Shaker cabinets/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Shaker cabinets', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Shaker cabinets' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Green tile' })).toBeVisible();
});

test('subtasks count toward their to-do and reach the server', async ({ page, device }) => {
  const user = await createUserWithProject({});
  await device.launch(user);
  await openProjectTab(page, 'To-dos');

  await submitText(page, 'New to-do', 'Inspection');
  await page.getByRole('button', { name: 'Add a subtask to Inspection' }).click();
  await submitText(page, 'New subtask', 'Book it');
  await submitText(page, 'New subtask', 'Post the permit');
  await page.getByRole('checkbox', { name: 'Book it' }).click();

  await expect(page.getByRole('button', { name: 'Inspection 1 of 2' })).toBeVisible();
  await expect
    .poll(async () => {
      const rows = await user.home.pullRows();
      const subtasks = rows.listRows('task').filter(task => task.parentId !== null);
      return subtasks.map(({ title, done }) => [title, done]).sort();
    })
    .toEqual([
      ['Book it', true],
      ['Post the permit', false],
    ]);
});

test('a note conflict keeps the latest text of both devices', async ({
  page,
  device,
  createDevice,
}) => {
  const user = await createUserWithNote('Tile');
  const otherDevice = await createDevice();
  for (const editingDevice of [device, otherDevice]) {
    await openNote(editingDevice, user);
    await editingDevice.page.getByRole('button', { name: 'Edit note' }).click();
  }

  await device.goOffline();
  await fillAndAutosave(page, 'Tile: white');
  await fillAndAutosave(page, 'Tile: white, café grout 🔨');
  await fillAndAutosave(otherDevice.page, 'Tile: green');
  await expect.poll(() => pullNoteBodies(user)).toEqual(['Tile: green']);
  await device.goOnline();

  await expect
    .poll(() => pullNoteBodies(user))
    .toEqual(['Tile: green', 'Tile: white, café grout 🔨']);
  await otherDevice.page.getByRole('button', { name: /^There’s another version/ }).click();
  await expect(otherDevice.page.getByText('This is the other version')).toBeVisible();
});

test('a product page becomes a checklist item with its title and link', async ({
  page,
  device,
}) => {
  const user = await addBoard(await createUserWithProject({}));
  await device.launch(user);
  await openBoard(page, 'Tile');

  await addLinkPin(page, 'shop.example.com/brass-pendant');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Brass pendant' }).click();
  await page.getByRole('button', { name: 'Add to checklist' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();

  await expect
    .poll(async () => (await user.home.pullRows()).listRowsBy('item', 'name', 'Brass pendant'))
    .toMatchObject([{ productUrl: 'https://shop.example.com/brass-pendant' }]);
});

test('a free plan’s photo stays on the phone until an upgrade', async ({ page, device }) => {
  const user = await addBoard(await createUser({ plan: 'free' }));
  await device.launch(user);
  await openBoard(page, 'Tile');
  await addPhotoPin(device, TILE_PHOTO);
  await expect(page.getByText('Only on this phone', { exact: true })).toBeVisible();
  expect(await pullPins(user)).toEqual([]);

  await page.getByRole('button', { name: 'Back up' }).click();
  await page.getByRole('button', { name: /^Subscribe/ }).click();

  await expect.poll(() => pullPins(user)).toMatchObject([{ storageKey: expect.any(String) }]);
});

test('a photo is scaled down when picked', async ({ page, device }) => {
  // The free plan does not upload it, so the tile keeps showing the picked file.
  await device.launch(await addBoard(await createUser({ plan: 'free' })));
  await openBoard(page, 'Tile');

  await addPhotoPin(device, { ...TILE_PHOTO, buffer: await drawPhoto(page, 4096, 3072) });

  const image = page.getByRole('button', { name: 'Photo', exact: true }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
});

test('the viewer follows a swipe and the Previous button', async ({ page, device }) => {
  const user = await addBoard(await createUser());
  await addUploadedPins(user, 5);
  await device.launch(user);
  await openBoard(page, 'Tile');
  await page.getByRole('button', { name: 'Pin 2' }).click();

  await page.getByRole('img', { name: 'Pin 2' }).hover();
  await page.mouse.wheel(page.viewportSize()?.width ?? 0, 0);
  await expect(page.getByRole('heading', { name: '3 of 5' })).toBeVisible();
  await page.getByRole('button', { name: 'Previous pin' }).click();

  await expect(page.getByRole('img', { name: 'Pin 2' })).toBeInViewport({ ratio: 0.9 });
});

test('a board of 500 uploaded pins loads only the visible thumbnails', async ({ page, device }) => {
  const user = await addBoard(await createUser());
  await addUploadedPins(user, LARGE_BOARD_PIN_COUNT);
  const requestedVariants: (string | null)[] = [];
  page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.startsWith('/files/')) requestedVariants.push(searchParams.get('variant'));
  });
  await device.launch(user);

  await openBoard(page, 'Tile');
  await page
    .getByRole('button', { name: 'Pin 8', exact: true })
    .locator('img')
    .waitFor({ state: 'attached' });
  await waitForRender(page);

  expect(new Set(requestedVariants)).toEqual(new Set(['thumbnail']));
  expect(requestedVariants.length).toBeLessThanOrEqual(MAX_LOADED_THUMBNAIL_COUNT);
});
