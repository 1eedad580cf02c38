import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRow, renderHookWithHome } from '../../../../dev/testing';
import { useProjectActions } from '../hooks/useProjectActions';

const PROJECT = buildRow('project', { status: 'active' });
const ARCHIVED_PROJECT = buildRow('project', { status: 'archived' });
const rows = { project: [PROJECT, ARCHIVED_PROJECT] };

it('leaves the screen after archiving', async () => {
  const { result, navigation } = await renderHookWithHome(() => useProjectActions(PROJECT), {
    rows,
  });

  await act(() => result.current.archiveProject());

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

it('restores a deleted project on Undo', async () => {
  const { result, device } = await renderHookWithHome(() => useProjectActions(PROJECT), { rows });
  await act(() => result.current.deleteProject());

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  await waitFor(() => expect(device.reader.getRow('project', PROJECT.id)).toBeDefined());
});

it('opens Paywall when unarchiving would exceed the free limit', async () => {
  const { result, navigation } = await renderHookWithHome(
    () => useProjectActions(ARCHIVED_PROJECT),
    { rows, plan: 'free', screens: { Paywall: null } },
  );

  await act(() => result.current.unarchiveProject());

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
});
