import { createRow } from '@/shared/domain/changes';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createUserWithProject, TODAY } from './support/smallProject';

async function searchOffline(device: Device, query: string): Promise<void> {
  const user = await createUserWithProject({ vendor: 'Café Millwork' });
  await user.home.commit([
    createRow('note', user.getId('note'), {
      projectId: user.getId('project'),
      body: 'Site visit\n\nThe gas shutoff is behind the range.',
      updatedAt: `${TODAY}T12:00:00Z`,
    }),
  ]);
  await device.launch(user, { today: TODAY });
  await device.page.getByRole('button', { name: 'Search this home' }).click();
  await device.goOffline();
  await device.page.getByRole('searchbox').fill(query);
}

test('an item is found offline by unaccented words in any order', async ({ page, device }) => {
  await searchOffline(device, 'CAFE shaker');

  await page.getByRole('button', { name: /^Shaker cabinets Café Millwork/ }).click();

  await expect(page.getByRole('heading', { name: 'Shaker cabinets' })).toBeVisible();
});

test('a note result shows the line that matched', async ({ page, device }) => {
  await searchOffline(device, 'shutoff');

  await expect(page.getByRole('button', { name: /^Site visit/ })).toContainText(
    'The gas shutoff is behind the range.',
  );
});
