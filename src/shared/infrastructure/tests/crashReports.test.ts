import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { createNativeCrashReports } from '../crashReports';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

const error = new TypeError('cannot read owner@example.com\n  at Maple Street:1:2');
const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

beforeEach(() => {
  jest.resetAllMocks();
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
});

test('sends an error’s type and stack frames to Crashlytics', () => {
  createNativeCrashReports().recordError(error);

  const [, report] = jest.mocked(recordError).mock.calls[0]!;
  expect(report.stack).toMatch(/^TypeError.*\n.*crashReports\.test/);
});

test('leaves the message out of a recorded error', () => {
  createNativeCrashReports().recordError(error);

  const [, report] = jest.mocked(recordError).mock.calls[0]!;
  expect(`${report.message} ${report.stack}`).not.toMatch(/owner@|Maple/);
});

test.each([error, 'owner@example.com'])(
  'leaves the message out of the uncaught value %#',
  value => {
    const crashlyticsHandler = jest.fn();
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    createNativeCrashReports();

    ErrorUtils.getGlobalHandler()(value, true);

    const [report] = crashlyticsHandler.mock.calls[0];
    expect(`${report.message} ${report.stack}`).not.toMatch(/owner@|Maple/);
  },
);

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
