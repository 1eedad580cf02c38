import { act, cleanup } from '@testing-library/react-native';

import { deleteRow } from '@/shared/domain/changes';
import { resetDownloadedData } from '@/shared/sync';

import { buildRow, renderHookWithHome, TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing';
import type { TestDevice, TestHomeOptions } from '../../../../dev/testing/testDevice';
import { deriveEntryId } from '../domain/recordSources';
import { useCompletionActions } from '../hooks/useCompletionActions';
import { useProjectCompletion } from '../hooks/useProjectCompletion';

const PROJECT = buildRow('project', { id: 'project', status: 'active' });
const FILE = buildRow('fileDoc', { projectId: PROJECT.id });
const ROWS = {
  project: [PROJECT],
  phase: [buildRow('phase', { status: 'done' })],
  item: [buildRow('item', { status: 'installed' }), buildRow('item', { status: 'delivered' })],
  fileDoc: [FILE],
};

async function completeProject(options: TestHomeOptions = {}): Promise<TestDevice> {
  const { result, device } = await renderHookWithHome(() => useProjectCompletion(PROJECT), {
    rows: ROWS,
    ...options,
  });
  await act(() => result.current.completeProject());
  cleanup();
  await device.engine.syncNow();
  return device;
}

function countServerEntries({ api }: TestDevice): number {
  return api.readRows(TEST_HOME_ID).recordEntry?.length ?? 0;
}

it('archives the files of the project', async () => {
  const device = await completeProject();

  expect(device.reader.getRow('fileDoc', FILE.id)?.archived).toBe(true);
});

it('does not count a deleted entry as new', async () => {
  const entry = buildRow('recordEntry', { id: deriveEntryId(PROJECT.id, ROWS.item[0].id) });
  const { result, device } = await renderHookWithHome(() => useProjectCompletion(PROJECT), {
    rows: { ...ROWS, recordEntry: [entry] },
  });

  await act(() => device.commit([deleteRow('recordEntry', entry.id)]));

  expect(result.current.newEntryCount).toBe(1);
});

describe('on the free plan', () => {
  it('syncs the status, and no entry', async () => {
    const device = await completeProject({ plan: 'free' });

    expect(device.api.readRows(TEST_HOME_ID).project).toMatchObject([{ status: 'completed' }]);
    expect(countServerEntries(device)).toBe(0);
  });

  it('keeps the entries through a sign-out', async () => {
    const device = await completeProject({ plan: 'free' });

    await device.runtime.signOut();
    await device.signIn();

    expect(device.reader.listRows('recordEntry')).toHaveLength(2);
  });

  it('keeps the entries through a replica reset', async () => {
    const device = await completeProject({ plan: 'free' });

    await device.runtime.stop();
    await resetDownloadedData(device.services);
    await device.restart();
    await device.engine.syncNow();

    expect(device.reader.listRows('recordEntry')).toHaveLength(2);
  });

  it('uploads every entry after an upgrade', async () => {
    const device = await completeProject({ plan: 'free' });

    device.api.setPlan(TEST_USER_ID, 'paid');
    await device.engine.syncNow();

    expect(countServerEntries(device)).toBe(2);
  });
});

describe('reopening', () => {
  const completedProject = buildRow('project', {
    status: 'completed',
    completedAt: '2026-12-01T12:00:00Z',
  });

  it('makes the project active again', async () => {
    const { result, device } = await renderHookWithHome(
      () => useCompletionActions(completedProject.id),
      { rows: { project: [completedProject] }, plan: 'free' },
    );

    await act(async () => result.current[0]?.onPress());

    expect(device.reader.listRows('project')).toMatchObject([
      { status: 'active', completedAt: null },
    ]);
  });

  it('opens Paywall when it would exceed the free limit', async () => {
    const { result, navigation } = await renderHookWithHome(
      () => useCompletionActions(completedProject.id),
      { rows: { project: [PROJECT, completedProject] }, plan: 'free', screens: { Paywall: null } },
    );

    await act(async () => result.current[0]?.onPress());

    expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
  });
});
