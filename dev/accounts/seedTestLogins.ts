import { toCalendarDate } from '@/shared/domain/calendarDate';

import { seedDemoHome } from '../demo';
import { TEST_LOGINS } from '../testLogins';
import { openAccount } from './devAccount';
import type { DevAccount } from './devAccount';

async function isHomeMissing(account: DevAccount): Promise<boolean> {
  const { data: homes } = await account.api.get<unknown[]>('/homes');
  return homes.length === 0;
}

/** Creates the test logins' homes. A login that already has a home is left as it is. */
export async function seedTestLogins(apiUrl: string): Promise<void> {
  const freeOwner = await openAccount(apiUrl, TEST_LOGINS.freeOwner.email);
  if (await isHomeMissing(freeOwner)) {
    await freeOwner.createHome({ name: 'Birch Lane' });
  }

  const owner = await openAccount(apiUrl, TEST_LOGINS.owner.email, 'paid');
  if (await isHomeMissing(owner)) {
    await owner.createHome();
    await seedDemoHome(owner, toCalendarDate(Date.now()), {
      owner: owner.email,
      cohomeowner: TEST_LOGINS.cohomeowner.email,
      contractor: TEST_LOGINS.contractor.email,
    });
  }
}
