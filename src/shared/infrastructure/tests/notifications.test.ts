import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import type { InitialNotification, NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotifications, ScheduledNotification } from '@/shared/ports';

import { createFakeKeyValueStore } from '../../../../dev/storage.fake';
import { createNativeNotifications } from '../notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const HOUR_MS = 3_600_000;
const LINK = 'newel://mailbox';
const LINKED_NOTIFICATION = { data: { link: LINK } };
const mockNotifee = jest.mocked(notifee);

let notifications: LocalNotifications;

function setAuthorization(authorizationStatus: AuthorizationStatus): void {
  const settings = { authorizationStatus } as NotificationSettings;
  mockNotifee.getNotificationSettings.mockResolvedValue(settings);
}

function buildNotification(hourCount: number): ScheduledNotification {
  return {
    id: String(hourCount),
    title: '',
    body: '',
    triggerAt: Date.now() + hourCount * HOUR_MS,
  };
}

function listScheduledIds(): (string | undefined)[] {
  return mockNotifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

async function pressNotification(): Promise<void> {
  const [handleEvent] = mockNotifee.onBackgroundEvent.mock.lastCall ?? [];
  await handleEvent?.({ type: EventType.PRESS, detail: { notification: LINKED_NOTIFICATION } });
}

async function subscribeToTaps(): Promise<jest.Mock> {
  const listener = jest.fn();
  notifications.onTap(listener);
  await new Promise(setImmediate);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNativeNotifications('Newel', createFakeKeyValueStore());
});

describe('permission', () => {
  beforeEach(() => setAuthorization(AuthorizationStatus.DENIED));

  test('is undetermined on Android before the first request', async () => {
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test('is denied on Android after a refused request', async () => {
    expect(await notifications.requestPermission()).toBe('denied');
  });

  test('is denied on iOS as reported', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('is granted when provisional', async () => {
    setAuthorization(AuthorizationStatus.PROVISIONAL);

    expect(await notifications.getPermission()).toBe('granted');
  });

  test('is required to show a notification', async () => {
    await notifications.show(buildNotification(0));

    expect(mockNotifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('replaceScheduled', () => {
  test('keeps the earliest 64 future notifications', async () => {
    const latestFirst = Array.from({ length: 80 }, (_, index) => buildNotification(75 - index));

    await notifications.replaceScheduled(latestFirst);

    expect(listScheduledIds()).toEqual(Array.from({ length: 64 }, (_, index) => `${index + 1}`));
  });

  test('finishes one replacement before it starts the next', async () => {
    await Promise.all([
      notifications.replaceScheduled([buildNotification(1), buildNotification(2)]),
      notifications.replaceScheduled([]),
    ]);

    const lastCreation = Math.max(
      ...mockNotifee.createTriggerNotification.mock.invocationCallOrder,
    );
    const [, secondCancellation] = mockNotifee.cancelTriggerNotifications.mock.invocationCallOrder;
    expect(secondCancellation).toBeGreaterThan(lastCreation);
  });

  test('works again after a failure', async () => {
    mockNotifee.cancelTriggerNotifications.mockRejectedValueOnce(new Error('busy'));
    await expect(notifications.replaceScheduled([])).rejects.toThrow('busy');

    await notifications.replaceScheduled([buildNotification(1)]);

    expect(listScheduledIds()).toEqual(['1']);
  });
});

describe('onTap', () => {
  const launch = { notification: LINKED_NOTIFICATION } as unknown as InitialNotification;

  test('reports a tap while the app runs', async () => {
    const listener = await subscribeToTaps();

    await pressNotification();

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  test('reports a tap that came before the listener', async () => {
    await pressNotification();

    expect((await subscribeToTaps()).mock.calls).toEqual([[LINK]]);
  });

  test('reports the tap that launched the app', async () => {
    mockNotifee.getInitialNotification.mockResolvedValueOnce(launch);

    expect((await subscribeToTaps()).mock.calls).toEqual([[LINK]]);
  });

  test('reports a launching tap once when Android delivers it both ways', async () => {
    mockNotifee.getInitialNotification.mockResolvedValueOnce(launch);
    await pressNotification();

    expect((await subscribeToTaps()).mock.calls).toEqual([[LINK]]);
  });
});
