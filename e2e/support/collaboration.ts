/// <reference lib="dom.asynciterable" />
import type { Page } from '@playwright/test';

import { createRow } from '@/shared/domain/changes';
import type { CreateFields } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

import { addMember, type MemberAccount } from '../../dev/accounts/memberships';
import { openSettings } from './accountActions';
import type { SceneContext } from './scene';
import { createEmail, createUser, type TestUser } from './users';

export type TestMember = TestUser & MemberAccount;

/** Adds a contractor on `projectId` or, without it, a co-homeowner. */
export async function createMember(
  owner: TestUser,
  projectId?: string,
  email = createEmail('member'),
): Promise<TestMember> {
  const displayName = projectId ? 'Floor installer' : 'Partner';
  const account = await addMember(owner, { email, displayName, projectId });
  return { ...(await openUser(email)), ...account };
}

/** Signs in as a user who owns no home. */
export function openUser(email: string): Promise<TestUser> {
  return createUser({ email, plan: 'free', home: 'none' });
}

export function sendProposal(
  contractor: Pick<MemberAccount, 'sharedHome'>,
  fields: CreateFields<'dateProposal'>,
): Promise<void> {
  return contractor.sharedHome.commit([createRow('dateProposal', createId(), fields)]);
}

/** Reopens the app as the contractor of the demo home. */
export async function openPortal({ page, device, user }: SceneContext): Promise<void> {
  await device.launch(await openUser(user.emails.contractor));
  await page.getByRole('heading', { name: 'Your jobs' }).waitFor();
}

export async function openProject(page: Page, name = 'Kitchen remodel'): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Schedule' }).waitFor();
}

export async function openMembers(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: /^Members/ }).click();
  await page.getByRole('heading', { name: 'Members' }).waitFor();
}

/** Returns every key, value and file path that the app has stored on the device. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const listFilePaths = async (directory: FileSystemDirectoryHandle): Promise<string[]> => {
      const paths: string[] = [];
      for await (const entry of directory.values()) {
        const isDirectory = entry instanceof FileSystemDirectoryHandle;
        // The app may remove a directory while it is being listed.
        const childPaths = isDirectory ? await listFilePaths(entry).catch(() => []) : [''];
        paths.push(...childPaths.map(childPath => `/${entry.name}${childPath}`));
      }
      return paths;
    };
    const filePaths = await listFilePaths(await navigator.storage.getDirectory());
    const contents: unknown[] = [{ ...localStorage }, filePaths];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name));
      for (const storeName of Array.from(database.objectStoreNames)) {
        const store = database.transaction(storeName).objectStore(storeName);
        contents.push(await Promise.all([store.getAllKeys(), store.getAll()].map(waitForResult)));
      }
      database.close();
    }
    return JSON.stringify(contents);
  });
}
