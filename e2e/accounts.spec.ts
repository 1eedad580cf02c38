import type { Page } from '@playwright/test';

import {
  addVirtualAuthenticator,
  openSettings,
  renameHome,
  signInWithCode,
} from './support/accountActions';
import type { Device } from './support/device';
import { createEmail, createUser, expect, readSignInCode, test } from './support/fixtures';
import { causeExpiredSession, causeRefusal, editOffline } from './support/syncStates';

async function expectHome(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function signOut(device: Device): Promise<void> {
  await device.page.getByRole('button', { name: 'Sign out' }).click();
  await device.answerDialog('Sign out');
}

test('a passkey added after the first sign-in signs the user in', async ({ page, device }) => {
  const user = await createUser();
  await device.launch(null);
  await addVirtualAuthenticator(page);
  await signInWithCode(page, user.email);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added.')).toBeVisible();
  await openSettings(page);
  await signOut(device);

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expectHome(page, 'Maple Street');
});

test('a removed passkey no longer signs the user in', async ({ page, device }) => {
  await device.launch(await createUser());
  await addVirtualAuthenticator(page);
  await openSettings(page);
  await page.getByRole('button', { name: /^Add a passkey/ }).click();
  await page.getByRole('button', { name: 'Remove Passkey' }).click();
  await device.answerDialog('Remove');
  await expect(page.getByText('Passkey removed.')).toBeVisible();
  await signOut(device);

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expect(page.getByText('That passkey didn’t work.')).toBeVisible();
});

test('an edit appears on a second device with no refresh', async ({
  page,
  device,
  createDevice,
}) => {
  const user = await createUser();
  const secondDevice = await createDevice();
  await Promise.all([device.launch(user), secondDevice.launch(user)]);
  await expectHome(secondDevice.page, 'Maple Street');

  await renameHome(page, 'Cedar Lane');

  await expectHome(secondDevice.page, 'Cedar Lane');
});

test('a refused edit is explained and stays until it is discarded', async ({ page, device }) => {
  const user = await createUser();
  await device.launch(user);
  await causeRefusal(device, user);

  await page.getByRole('button', { name: '1 change wasn’t saved' }).click();
  await expect(page.getByText('Changed home “Cedar Lane”')).toBeVisible();
  await expect(page.getByText('This home was deleted')).toBeVisible();
  await page.getByRole('button', { name: /^Discard/ }).click();
  await device.answerDialog('Discard');

  await expect(page.getByRole('heading', { name: 'Everything is saved' })).toBeVisible();
});

test('an edit made with an expired token is sent after sign-in', async ({
  page,
  device,
  createDevice,
}) => {
  const user = await createUser();
  await device.launch(user);
  await causeExpiredSession(device, user);

  await page.getByRole('button', { name: /Sign in to keep syncing · 1 change waiting/ }).click();
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(user.email));

  const secondDevice = await createDevice();
  await secondDevice.launch(await createUser({ email: user.email, home: 'none' }));
  await expectHome(secondDevice.page, 'Cedar Lane');
});

test('a second account sees nothing that the first left on the phone', async ({ page, device }) => {
  await device.launch(await createUser());
  await editOffline(device);
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: /Sign out and keep them/ }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await device.goOnline();

  await signInWithCode(page, createEmail('second'));

  await expect(page.getByRole('heading', { name: 'Set up your home' })).toBeVisible();
  await expect(page.getByText(/Cedar Lane|Maple Street|change waiting/)).toHaveCount(0);
});

test('deleting the account ends its access at once', async ({ page, device }) => {
  const user = await createUser();
  await device.launch(user);
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await device.answerDialog('Delete account');

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect((await user.api.get('/homes', { validateStatus: null })).status).toBe(401);
});

test('sign-in offers a retry when the server takes more than 10 seconds', async ({
  page,
  device,
}) => {
  await device.launch(null);
  await page.route('**/auth/code', () => undefined, { times: 1 });
  await page.getByLabel('E-mail address').fill(createEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await page.getByRole('button', { name: 'Try again' }).click({ timeout: 15_000 });

  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});
