import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';

import { createNativeConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function reportConnection(isConnected: boolean | null): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test('an unknown state counts as online', () => {
  const connectivity = createNativeConnectivity();

  reportConnection(null);

  expect(connectivity.isOnline()).toBe(true);
});

test('listeners hear only of changes', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  [true, false, false, true].forEach(reportConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
