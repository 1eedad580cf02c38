import { expect, test } from './support/fixtures';
import { createUserWithNote, openNote, pullNoteBodies, submitText } from './support/notes';
import { openProjectTab } from './support/projectTabs';
import { createUserWithProject, TODAY } from './support/smallProject';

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
