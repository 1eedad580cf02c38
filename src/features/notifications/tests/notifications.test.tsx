import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import type { NotificationPermission, ScheduledNotification } from '@/shared/ports';

import { createFakeServices } from '../../../../dev/fakeServices';
import {
  buildRow,
  createTestApi,
  renderWithHome,
  TEST_HOME_ID,
  TEST_USER_ID,
  type TestDevice,
} from '../../../../dev/testing';
import { NotificationEffects } from '../components/NotificationEffects';
import { NotificationSettingsSection } from '../components/NotificationSettingsSection';
import { useHomeNotifications } from '../hooks/useHomeNotifications';
import { useScheduledNotifications } from '../hooks/useScheduledNotifications';

const SCHEDULE_TIMEOUT = { timeout: 3000 };
const TEXT = { title: 'Title', body: 'Body' };
const listDigests = (): ScheduledNotification[] => [{ ...TEXT, id: 'digest', triggerAt: 4e12 }];
const listReminders = (): ScheduledNotification[] => [{ ...TEXT, id: 'reminder', triggerAt: 5e12 }];

function RoomNotifier(): null {
  useHomeNotifications('budget', (_home, reader) =>
    reader.listRows('room').map(({ id }) => ({ ...TEXT, id })),
  );
  return null;
}

function Contributors(): null {
  useScheduledNotifications('digest', listDigests);
  useScheduledNotifications('reminders', listReminders);
  return null;
}

async function startDevice(
  subject: ReactNode,
  permission: NotificationPermission = 'granted',
): Promise<TestDevice> {
  const services = createFakeServices();
  services.notifications.setPermission(permission);
  const api = createTestApi();
  api.setRoute('PUT /push-token', () => undefined);
  const { device } = await renderWithHome(
    <>
      <NotificationEffects />
      <NotificationSettingsSection />
      {subject}
    </>,
    { api, services },
  );
  await flushTasks();
  return device;
}

function flushTasks(): Promise<void> {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, 20)));
}

async function addRoom(device: TestDevice, id = createId()): Promise<void> {
  await act(() => device.commit([createRow('room', id, { name: 'Pantry' })]));
  await flushTasks();
}

async function switchOff(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', false);
  await flushTasks();
}

function listScheduledIds(device: TestDevice): string[] {
  return device.services.notifications.listScheduled().map(({ id }) => id);
}

describe('useHomeNotifications', () => {
  it('shows each id once', async () => {
    const device = await startDevice(<RoomNotifier />);

    await addRoom(device);
    await addRoom(device);

    expect(device.services.notifications.listShown()).toHaveLength(2);
  });

  it('shows nothing for a first download', async () => {
    const device = await startDevice(<RoomNotifier />);
    const homeId = createId();

    await act(async () => {
      device.api.createHome(TEST_USER_ID, {
        id: homeId,
        name: 'Cabin',
        units: 'metric',
        currency: 'EUR',
      });
      device.api.writeRows(homeId, { room: [buildRow('room')] });
      await device.engine.syncNow();
    });
    await addRoom(device);

    expect(device.services.notifications.listShown()).toHaveLength(1);
  });

  it('shows nothing for a category that is switched off', async () => {
    const device = await startDevice(<RoomNotifier />);

    await switchOff('Budget alerts');
    await addRoom(device);

    expect(device.services.notifications.listShown()).toEqual([]);
  });

  it('does not ask for permission before it has a use', async () => {
    const device = await startDevice(<RoomNotifier />, 'undetermined');

    expect(await device.services.notifications.getPermission()).toBe('undetermined');
  });

  it('asks for permission at its first use', async () => {
    const device = await startDevice(<RoomNotifier />, 'undetermined');

    await addRoom(device);

    expect(device.services.notifications.listShown()).toHaveLength(1);
  });
});

describe('useScheduledNotifications', () => {
  it('schedules every contribution', async () => {
    const device = await startDevice(<Contributors />, 'undetermined');

    await waitFor(
      () => expect(listScheduledIds(device)).toEqual(['digest', 'reminder']),
      SCHEDULE_TIMEOUT,
    );
  });

  it('drops only the category that is switched off', async () => {
    const device = await startDevice(<Contributors />);

    await switchOff('Daily digest');

    await waitFor(() => expect(listScheduledIds(device)).toEqual(['reminder']), SCHEDULE_TIMEOUT);
  });
});

describe('push', () => {
  it('registers the token with the muted categories', async () => {
    const device = await startDevice(null);

    await switchOff('Recalls');

    const registrations = device.api.requests.filter(({ path }) => path === '/push-token');
    await waitFor(() =>
      expect(registrations.pop()?.body).toEqual({
        token: [...device.services.push.issuedTokens][0],
        mutedCategories: ['recalls'],
      }),
    );
  });

  it('syncs on a message, and shows one notification for it and its row', async () => {
    const device = await startDevice(<RoomNotifier />);
    const room = buildRow('room');
    jest.spyOn(device.api.notices, 'emit').mockImplementation(() => undefined);
    device.api.writeRows(TEST_HOME_ID, { room: [room] });

    act(() => device.services.push.fireMessage({ ...TEXT, id: room.id }));
    await waitFor(() => expect(device.reader.getRow('room', room.id)).toBeDefined());
    await flushTasks();

    expect(device.services.notifications.listShown()).toHaveLength(1);
  });
});

test('a contractor has only the schedule switch', async () => {
  await renderWithHome(<NotificationSettingsSection />, { role: 'contractor' });
  await flushTasks();

  expect(screen.getAllByRole('switch')).toEqual([screen.getByLabelText('Deliveries and schedule')]);
});
