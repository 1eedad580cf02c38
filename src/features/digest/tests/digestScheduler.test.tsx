import { waitFor } from '@testing-library/react-native';

import { NotificationEffects } from '@/features/notifications';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import { DigestScheduler } from '../components/DigestScheduler';

describe('DigestScheduler', () => {
  it('schedules the next digest for 8:00 with what to order', async () => {
    const services = createFakeServices();
    services.clock.setTime(new Date(2026, 9, 1, 12).getTime());
    const project = buildRow('project', { id: 'project' });
    const phase = buildRow('phase');
    const rows = {
      project: [project],
      phase: [phase],
      item: [buildRow('item', { name: 'Sink', phaseId: phase.id })],
    };

    await renderWithHome(
      <>
        <NotificationEffects />
        <DigestScheduler />
      </>,
      { rows, services },
    );

    await waitFor(
      () =>
        expect(services.notifications.listScheduled()[0]).toMatchObject({
          title: '1 thing to order',
          body: 'Order: Sink.',
          link: `newel://home?homeId=${TEST_HOME_ID}`,
          triggerAt: new Date(2026, 9, 2, 8).getTime(),
        }),
      { timeout: 3000 },
    );
  });
});
