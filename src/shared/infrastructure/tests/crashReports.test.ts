import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createNativeCrashReports } from '../crashReports';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

const error = new Error('failure');

beforeEach(() => {
  jest.resetAllMocks();
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
});

test('sends an error to Crashlytics', () => {
  createNativeCrashReports().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('sends nothing in a build without Firebase’s configuration', () => {
  jest.mocked(getApps).mockReturnValue([]);

  createNativeCrashReports().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});

test('drops a report that Crashlytics fails to take', () => {
  jest.mocked(recordError).mockImplementation(() => {
    throw new Error('unavailable');
  });

  expect(() => createNativeCrashReports().recordError(error)).not.toThrow();
});
