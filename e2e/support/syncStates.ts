import { expect } from '@playwright/test';

import { renameHome } from './accountActions';
import type { Device } from './device';
import type { TestUser } from './users';

/** Waits for the first download, goes offline and renames the home to "Cedar Lane". */
export async function editOffline(device: Device): Promise<void> {
  await expect(device.page.getByRole('button', { name: 'New project' }).first()).toBeVisible();
  await device.goOffline();
  await renameHome(device.page, 'Cedar Lane');
}

/** Leaves an offline edit that the server refuses, because its home was deleted meanwhile. */
export async function causeRefusal(device: Device, user: TestUser): Promise<void> {
  await editOffline(device);
  await user.api.delete(`/homes/${user.homeId}`);
  await device.goOnline();
}

/** Leaves an offline edit on a device whose token was revoked meanwhile. */
export async function causeExpiredSession(device: Device, user: TestUser): Promise<void> {
  await editOffline(device);
  await user.api.post('/auth/sign-out');
  await device.goOnline();
}
