import { act, screen } from '@testing-library/react-native';

import { TEST_USER_ID } from '../../../../dev/testing';
import { retryUpload } from '../application/uploadStore';
import {
  acceptUploads,
  addFile,
  advanceTime,
  failUploads,
  getFile,
  listUploads,
  renderFilesTab,
  restartApp,
} from './support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an added file is uploaded once', async () => {
  const { device } = await renderFilesTab();
  acceptUploads(device);

  await addFile(device);
  await advanceTime(60_000);

  expect(getFile(device).storageKey).not.toBeNull();
  expect(listUploads(device)).toHaveLength(1);
});

test('a file added offline uploads after a restart and a reconnection', async () => {
  const { device } = await renderFilesTab();
  acceptUploads(device);
  act(() => device.services.connectivity.setOnline(false));
  await addFile(device);
  await restartApp(device);

  act(() => device.services.connectivity.setOnline(true));
  await advanceTime(0);

  expect(getFile(device).storageKey).not.toBeNull();
});

test('a server error is retried with growing delays', async () => {
  const { device } = await renderFilesTab();
  failUploads(device, 503, 'unavailable');
  await addFile(device);

  await advanceTime(15_000);

  // The delays are at least 0.5, 1, 2, 4 and 8 seconds, and at most twice that.
  expect(listUploads(device).length).toBeGreaterThanOrEqual(5);
  expect(listUploads(device).length).toBeLessThanOrEqual(6);
});

test('a file whose row was missing on the server is sent again', async () => {
  const { device } = await renderFilesTab();
  failUploads(device, 404, 'row_not_found');
  await addFile(device);
  acceptUploads(device);

  await advanceTime(15_000);

  expect(getFile(device).storageKey).not.toBeNull();
});

describe('an upload over the storage limit', () => {
  async function addRefusedFile(): ReturnType<typeof renderFilesTab> {
    const app = await renderFilesTab({ plan: 'free' });
    failUploads(app.device, 402, 'storage_limit');
    await addFile(app.device);
    return app;
  }

  test('opens the paywall', async () => {
    const { navigation } = await addRefusedFile();

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'storage' },
    });
  });

  test('is marked, and not sent again, after a restart', async () => {
    const { device } = await addRefusedFile();

    await restartApp(device);
    await advanceTime(60_000);

    expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
    expect(listUploads(device)).toHaveLength(1);
  });

  test('is sent again after an upgrade', async () => {
    const { device } = await addRefusedFile();
    acceptUploads(device);

    device.api.setPlan(TEST_USER_ID, 'paid');
    await act(() => device.engine.syncNow());
    await advanceTime(0);

    expect(getFile(device).storageKey).not.toBeNull();
  });

  test('is sent again on request', async () => {
    const { device } = await addRefusedFile();
    acceptUploads(device);

    act(() => retryUpload(getFile(device).id));
    await advanceTime(0);

    expect(getFile(device).storageKey).not.toBeNull();
  });
});
