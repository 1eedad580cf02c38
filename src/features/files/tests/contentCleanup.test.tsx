import { act, screen } from '@testing-library/react-native';

import { deleteRow } from '@/shared/domain/changes';
import type { Role } from '@/shared/domain/entities';

import { TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { ORPHAN_RETENTION_MS } from '../application/contentCleanup';
import {
  acceptUploads,
  addFile,
  advanceTime,
  failUploads,
  getFile,
  listLocalContents,
  PERMIT,
  renderFilesTab,
  restartApp,
  SERVER_CONTENT,
} from './support';

async function changeRole(device: TestDevice, role: Role | null): Promise<void> {
  device.api.setRole(TEST_HOME_ID, TEST_USER_ID, role);
  await act(() => device.engine.syncNow());
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an uploaded file', () => {
  let device: TestDevice;

  beforeEach(async () => {
    ({ device } = await renderFilesTab());
    acceptUploads(device);
    await addFile(device);
    await advanceTime(1000);
  });

  test('is replaced by the server’s copy', () => {
    expect(listLocalContents(device)).toEqual([SERVER_CONTENT]);
  });

  test('is removed on sign-out', async () => {
    screen.unmount();

    await device.runtime.signOut();

    expect(listLocalContents(device)).toEqual([]);
  });

  test('is removed on revocation, without a restart', async () => {
    await changeRole(device, null);

    expect(listLocalContents(device)).toEqual([]);
  });

  test('is removed when its row is deleted', async () => {
    await act(() => device.commit([deleteRow('fileDoc', getFile(device).id)]));
    await advanceTime(1000);

    expect(listLocalContents(device)).toEqual([]);
  });

  test('is removed when the home stays but the row is no longer sent', async () => {
    await changeRole(device, 'contractor');

    expect(listLocalContents(device)).toEqual([]);
  });

  test('survives a new download of its home', async () => {
    await changeRole(device, 'cohomeowner');

    expect(listLocalContents(device)).toEqual([SERVER_CONTENT]);
  });
});

describe('a file that is not uploaded', () => {
  let device: TestDevice;

  beforeEach(async () => {
    ({ device } = await renderFilesTab());
    failUploads(device, 503, 'unavailable');
    await addFile(device);
  });

  test('survives a sign-out', async () => {
    screen.unmount();
    await device.runtime.signOut();
    device.services.connectivity.setOnline(false);
    await device.signIn();

    await renderFilesTab({ device });
    await advanceTime(0);

    expect(listLocalContents(device)).toEqual([PERMIT.content]);
  });

  test('survives a revocation and a restart', async () => {
    await changeRole(device, null);

    await restartApp(device);
    await advanceTime(0);

    expect(listLocalContents(device)).toEqual([PERMIT.content]);
  });

  test('is removed after a revocation once its retention period ends', async () => {
    await changeRole(device, null);
    const { clock } = device.services;
    act(() => clock.setTime(clock.now() + ORPHAN_RETENTION_MS + 1));

    await restartApp(device);
    await advanceTime(0);

    expect(listLocalContents(device)).toEqual([]);
  });

  test('survives the deletion of its row while Undo is possible', async () => {
    await act(() => device.commit([deleteRow('fileDoc', getFile(device).id)]));
    await advanceTime(1000);

    expect(listLocalContents(device)).toEqual([PERMIT.content]);
  });

  test('is removed at the launch after the deletion of its row', async () => {
    await act(() => device.commit([deleteRow('fileDoc', getFile(device).id)]));

    await restartApp(device);
    await advanceTime(0);

    expect(listLocalContents(device)).toEqual([]);
  });
});
