import { act, waitFor } from '@testing-library/react-native';

import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import { HttpError } from '../../../../dev/inMemoryApi/routeTypes';
import { renderHookWithHome, TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing';
import type { Member } from '../domain/members';
import { useMemberAction } from '../hooks/useMemberAction';

const MEMBERSHIP: Member = {
  id: 'membership',
  userId: TEST_USER_ID,
  email: 'partner@example.com',
  displayName: '',
  role: 'cohomeowner',
  projectId: null,
  status: 'active',
  expiresAt: null,
};

test('an edit that waits for a retry is sent before its author leaves the home', async () => {
  const options = { role: 'cohomeowner', screens: { Main: null } } as const;
  const { device, result } = await renderHookWithHome(useMemberAction, options);
  const { api, engine } = device;
  api.setRoute(`DELETE /homes/${TEST_HOME_ID}/members/*`, () =>
    api.setRole(TEST_HOME_ID, TEST_USER_ID, null),
  );
  jest.spyOn(api, 'handleRequest').mockImplementationOnce(() => {
    throw new HttpError(503, 'unavailable');
  });
  await act(() => device.commit([createRow('board', createId(), { name: 'Tile' })]));
  await waitFor(() => expect(engine.activity.getState().hasError).toBe(true));

  await act(() => result.current('leave', MEMBERSHIP));

  await waitFor(() => expect(engine.data.listings).toEqual([]));
  expect(api.readRows(TEST_HOME_ID).board).toMatchObject([{ name: 'Tile' }]);
});
