import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';

import type { Device } from './device';
import { openProjectTab } from './projectTabs';
import { createUserWithProject, TODAY } from './smallProject';
import type { TestUser } from './users';

export async function createUserWithNote(body: string): Promise<TestUser> {
  const user = await createUserWithProject({});
  const fields = { projectId: user.getId('project'), body, updatedAt: `${TODAY}T00:00:00Z` };
  await user.home.commit([createRow('note', user.getId('note'), fields)]);
  return user;
}

export async function openNote(device: Device, user: TestUser): Promise<void> {
  await device.launch(user);
  await openProjectTab(device.page, 'Notes');
  await device.page.getByRole('button', { name: /^Tile/ }).click();
}

export async function fillAndAutosave(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Note text' }).fill(text);
  await page.getByText('Saving…').waitFor();
  await page.getByText('Saved', { exact: true }).waitFor();
}

export async function pullNoteBodies(user: TestUser): Promise<string[]> {
  const notes = (await user.home.pullRows()).listRows('note');
  return notes.map(note => note.body).sort();
}

export async function submitText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('textbox', { name: label }).press('Enter');
}
