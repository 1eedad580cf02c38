import { waitFor } from '@testing-library/react-native';

import { NotificationEffects } from '@/features/notifications';
import type { ScheduledNotification } from '@/shared/ports';

import { createFakeServices } from '../../../../dev/fakeServices';
import type { InMemoryApi } from '../../../../dev/inMemoryApi';
import { buildRow, createTestApi, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import { addSecondHome, SECOND_HOME_ID } from '../../../../dev/testing/secondHome';
import { DigestScheduler } from '../components/DigestScheduler';

const PHASE = buildRow('phase');
const ROWS = {
  project: [buildRow('project', { id: 'project' })],
  phase: [PHASE],
  item: [buildRow('item', { name: 'Sink', phaseId: PHASE.id })],
};

async function getNextDigest(api: InMemoryApi): Promise<ScheduledNotification | undefined> {
  const services = createFakeServices();
  services.clock.setTime(new Date(2026, 9, 1, 12).getTime());
  await renderWithHome(
    <>
      <NotificationEffects />
      <DigestScheduler />
    </>,
    { api, services },
  );
  const { notifications } = services;
  await waitFor(() => expect(notifications.listScheduled()).not.toEqual([]), { timeout: 3000 });
  return notifications.listScheduled()[0];
}

describe('DigestScheduler', () => {
  it('schedules the next digest for 8:00 with what to order', async () => {
    expect(await getNextDigest(createTestApi({ rows: ROWS }))).toMatchObject({
      title: '1 thing to order',
      body: 'Order: Sink.',
      link: `newel://home?homeId=${TEST_HOME_ID}`,
      triggerAt: new Date(2026, 9, 2, 8).getTime(),
    });
  });

  it('names and links a home that is not the active one', async () => {
    const api = createTestApi();
    addSecondHome(api, ROWS);

    expect(await getNextDigest(api)).toMatchObject({
      title: 'Cabin · 1 thing to order',
      link: `newel://home?homeId=${SECOND_HOME_ID}`,
    });
  });
});
