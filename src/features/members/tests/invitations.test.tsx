import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../../../../dev/inMemoryApi/routeTypes';
import {
  createTestApi,
  renderHookWithHome,
  renderWithHome,
  TEST_HOME_ID,
} from '../../../../dev/testing';
import type { ReceivedInvitation } from '../domain/members';
import { useInvitationPrompt } from '../hooks/useInvitationPrompt';
import { InviteMemberScreen } from '../screens/InviteMemberScreen';

const INVITATION: ReceivedInvitation = {
  id: 'invitation',
  homeId: 'home',
  homeName: 'Maple Street',
  role: 'cohomeowner',
  projectName: null,
  inviterName: '',
  expiresAt: null,
};
const inviteScreen = <InviteMemberScreen route={{ params: undefined }} />;

function renderPrompt(invitations: ReceivedInvitation[]) {
  const api = createTestApi({ home: null });
  api.setRoute('GET /me/invitations', () => invitations);
  return renderHookWithHome(useInvitationPrompt, { api, screens: { Invitations: null } });
}

test('an invited user without a home sees the invitation instead of Create Home', async () => {
  const { navigation, result } = await renderPrompt([INVITATION]);

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Invitations'));
  expect(result.current.isUninvited).toBe(false);
});

test('a user without an invitation may be asked to create a home', async () => {
  const { result } = await renderPrompt([]);

  await waitFor(() => expect(result.current.isUninvited).toBe(true));
});

test('a refused invitation names the limit and keeps the address', async () => {
  const api = createTestApi();
  api.setRoute(`POST /homes/${TEST_HOME_ID}/members`, () => {
    throw new HttpError(429, 'too_many_invitations');
  });
  await renderWithHome(inviteScreen, { api });
  fireEvent.changeText(screen.getByLabelText('Their e-mail'), 'partner@example.com');

  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText(/20 invitations an hour/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('partner@example.com');
});

test('the free plan gets the upgrade offer in place of the form', async () => {
  await renderWithHome(inviteScreen, { plan: 'free' });

  expect(screen.queryByRole('button', { name: 'Send invitation' })).toBeNull();
  expect(screen.getByRole('button', { name: 'See Newel Plus' })).toBeOnTheScreen();
});
