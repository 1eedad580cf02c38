import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { hideToast } from '@/shared/ui';

import {
  buildRow,
  createTestApi,
  startTestDevice,
  TEST_EMAIL,
  TEST_HOME_ID,
  TEST_USER_ID,
} from '../../../dev/testing';
import type { TestDevice, TestDeviceOptions } from '../../../dev/testing/testDevice';
import { App } from '../App';
import { connectNetwork } from './connectNetwork';

const FIND_OPTIONS = { timeout: 20_000 };
const CABIN_ID = 'cabin';
const SYNC_LINK = `newel://sync?homeId=${TEST_HOME_ID}`;
const BOARD_LINK = `newel://boards/porch?homeId=${CABIN_ID}`;

function createApiWithTwoHomes() {
  const api = createTestApi({ home: { name: 'Maple Street' } });
  api.createHome(TEST_USER_ID, { id: CABIN_ID, name: 'Cabin', units: 'metric', currency: 'EUR' });
  api.writeRows(CABIN_ID, {
    board: [buildRow('board', { id: 'porch', homeId: CABIN_ID, name: 'Porch ideas' })],
  });
  return api;
}

/** Starts the whole app on the storage of a device that `options` prepared. */
async function launchApp(
  initialUrl: string | null,
  options: TestDeviceOptions = { api: createApiWithTwoHomes() },
): Promise<TestDevice> {
  const device = await startTestDevice(options);
  await device.runtime.stop();
  connectNetwork(device.api);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  hideToast();
  render(<App services={device.services} />);
  await settleApp();
  return device;
}

function settleApp(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function tapNotification(device: TestDevice, link: string): Promise<void> {
  act(() => device.services.notifications.tapLink(link));
  await settleApp();
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }, FIND_OPTIONS));
  await settleApp();
}

async function signIn({ api }: TestDevice): Promise<void> {
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address', {}, FIND_OPTIONS),
    TEST_EMAIL,
  );
  await pressButton('Send me a code');
  fireEvent.changeText(
    screen.getByLabelText('6-digit code'),
    api.accounts.codesByEmail.get(TEST_EMAIL),
  );
  await settleApp();
}

beforeAll(() => jest.useFakeTimers());

describe('the link that launched the app', () => {
  it('opens its screen', async () => {
    await launchApp(SYNC_LINK);

    expect(await screen.findByText('Sync now')).toBeOnTheScreen();
  });

  it('has the first screen behind it', async () => {
    await launchApp(SYNC_LINK);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('does not open again after a second sign-in', async () => {
    const device = await launchApp('newel://settings');
    device.services.dialogs.setAnswer(true);
    await pressButton('Sign out');

    await signIn(device);

    await settleApp();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('a link tapped while signed out', () => {
  it('opens after sign-in and its home’s download', async () => {
    const device = await launchApp(null, { api: createApiWithTwoHomes(), isSignedOut: true });
    await tapNotification(device, BOARD_LINK);

    await signIn(device);

    expect(await screen.findByText('Porch ideas')).toBeOnTheScreen();
  });
});

describe('a link to another home', () => {
  it('opens the row in that home', async () => {
    const device = await launchApp(null);

    await tapNotification(device, BOARD_LINK);

    expect(await screen.findByText('Porch ideas')).toBeOnTheScreen();
  });

  it('closes the screens of the previous home', async () => {
    const device = await launchApp(SYNC_LINK);
    await screen.findByText('Sync now');
    await tapNotification(device, BOARD_LINK);

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('explains when the user has no access to it', async () => {
    const device = await launchApp(null);

    await tapNotification(device, 'newel://boards/porch?homeId=unknown');

    expect(screen.getByText('That link is for a home you don’t have access to.')).toBeOnTheScreen();
  });
});

it('leaves a form with unsaved input open', async () => {
  const device = await launchApp(null, { home: null });
  fireEvent.changeText(await screen.findByLabelText('Home name'), 'Cabin');
  device.services.dialogs.setAnswer(false);

  await tapNotification(device, 'newel://sync');

  expect(screen.getByLabelText('Home name')).toHaveDisplayValue('Cabin');
});

it('ignores a path that matches no screen', async () => {
  await launchApp('newel://no/such/screen');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it.each<[string, TestDeviceOptions]>([
  ['without a home', { home: null }],
  ['who is a contractor', { role: 'contractor' }],
])('starts without an error for a user %s', async (_, options) => {
  const device = await launchApp(null, options);

  expect(device.services.crashReports.recordedErrors).toEqual([]);
});
