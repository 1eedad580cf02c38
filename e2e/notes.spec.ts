import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';

import type { Device } from './support/device';
import { expect, test, type TestUser } from './support/fixtures';
import { openProjectTab } from './support/projectTabs';
import { createUserWithProject, TODAY } from './support/smallProject';

async function createUserWithNote(body: string): Promise<TestUser> {
  const user = await createUserWithProject({});
  const fields = { projectId: user.getId('project'), body, updatedAt: `${TODAY}T00:00:00Z` };
  await user.home.commit([createRow('note', user.getId('note'), fields)]);
  return user;
}

async function openNote(device: Device, user: TestUser): Promise<void> {
  await device.launch(user);
  await openProjectTab(device.page, 'Notes');
  await device.page.getByRole('button', { name: /^Tile/ }).click();
}

async function fillAndAutosave(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Note text' }).fill(text);
  await page.getByText('Saving…').waitFor();
  await page.getByText('Saved', { exact: true }).waitFor();
}

async function pullNoteBodies(user: TestUser): Promise<string[]> {
  const notes = (await user.home.pullRows()).listRows('note');
  return notes.map(note => note.body).sort();
}

async function submitText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('textbox', { name: label }).press('Enter');
}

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

test('a to-do that gets a due date shows on the dashboard', async ({ page, device }) => {
  await device.launch(await createUserWithProject({}), { today: TODAY });
  await openProjectTab(page, 'To-dos');
  await submitText(page, 'New to-do', 'Inspection');

  await page.getByRole('button', { name: /^Inspection/ }).click();
  await page.getByRole('button', { name: /^Due date/ }).click();
  await device.pickDate(TODAY);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  const row = page.getByRole('button', { name: 'Inspection Due today Kitchen remodel' });
  await expect(row).toBeVisible();
});

test('a new note is formatted, and saved on leaving', async ({ page, device }) => {
  const user = await createUserWithProject({});
  await device.launch(user);
  await openProjectTab(page, 'Notes');

  await page.getByRole('button', { name: 'Write a note' }).click();
  await page.getByRole('textbox', { name: 'Note text' }).pressSequentially('Grout is ');
  await page.getByRole('button', { name: 'Bold' }).click();
  await page.keyboard.type('gray');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Grout is gray/ })).toBeVisible();
  await expect.poll(() => pullNoteBodies(user)).toEqual(['Grout is **gray**']);
});

test('a conflict keeps the latest text of both devices', async ({ page, device, createDevice }) => {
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

test('a javascript: link does nothing', async ({ page, device }) => {
  const script = 'document.title=42';
  await openNote(device, await createUserWithNote(`Tile\n\n[Open me](javascript:${script})`));

  await page.getByText('Open me').filter({ visible: true }).last().click();

  await expect(page.getByRole('link', { name: 'Open me' })).toHaveCount(0);
  expect(await page.title()).not.toBe('42');
  expect(page.context().pages()).toHaveLength(1);
});

test('Undo restores a deleted note', async ({ page, device }) => {
  await openNote(device, await createUserWithNote('Tile'));
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Tile/ })).toBeVisible();
});
