import { cleanup } from '@testing-library/react-native';

import { stopTestDevices } from './testDevice';

declare const afterEach: (teardown: () => Promise<void>) => void;

afterEach(async () => {
  cleanup();
  await stopTestDevices();
});

export { renderHookWithHome, renderWithHome } from './render';
export { buildRow, TEST_HOME_ID, TEST_USER_ID } from './rows';
export { createTestApi, startTestDevice, TEST_EMAIL } from './testDevice';
