import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import appConfig from '../../../app.json';
import { InMemoryApi } from '../../../dev/inMemoryApi';
import { connectNetwork } from './connectNetwork';

const mockKeychain = new Map<string, string>();

// Metro compiles the stylesheet. Every other mock below replaces a native module.
jest.mock('../../../global.css', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {}, errorCodes: {} }));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, exists: async () => false },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychain.has(service) && { password: mockKeychain.get(service) },
  setGenericPassword: async (_: string, password: string, { service }: { service: string }) =>
    mockKeychain.set(service, password),
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => false } }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

const EMAIL = 'owner@example.com';
const FIND_OPTIONS = { timeout: 20_000 };

function startPhoneEntry(): void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getRootComponent] =
    registerComponent.mock.calls.find(([name]) => name === appConfig.name) ?? [];
  const RootComponent = getRootComponent!();
  render(<RootComponent />);
}

test('the release entry point starts, signs in and keeps the token in the keychain', async () => {
  const api = new InMemoryApi();
  connectNetwork(api);
  startPhoneEntry();

  fireEvent.changeText(await screen.findByLabelText('E-mail address', {}, FIND_OPTIONS), EMAIL);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  const codeField = await screen.findByLabelText('6-digit code', {}, FIND_OPTIONS);
  fireEvent.changeText(codeField, api.accounts.codesByEmail.get(EMAIL));

  expect(await screen.findByRole('button', { name: 'Create home' }, FIND_OPTIONS)).toBeTruthy();
  const [token] = api.accounts.usersByToken.keys();
  expect([...mockKeychain.values()]).toEqual([expect.stringContaining(token!)]);
}, 120_000);
