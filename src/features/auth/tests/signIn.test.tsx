import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createFakeServices } from '../../../../dev/fakeServices';
import { renderWithHome, TEST_EMAIL } from '../../../../dev/testing';
import { CodeStep } from '../components/CodeStep';
import { SignInScreen } from '../screens/SignInScreen';

const signedOut = { isSignedOut: true, screens: { SignInCode: null } };

function requestCode(email: string): void {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

describe('SignInScreen', () => {
  it('asks for the code of the trimmed, lower-case address', async () => {
    const { navigation } = await renderWithHome(<SignInScreen />, signedOut);

    requestCode(' Owner@Example.com ');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.params).toEqual({ email: TEST_EMAIL }),
    );
  });

  it('explains an invalid address without a request', async () => {
    const { device } = await renderWithHome(<SignInScreen />, signedOut);

    requestCode('owner@');

    expect(screen.getByText(/Enter an e-mail address like/)).toBeOnTheScreen();
    expect(device.api.requests).toEqual([]);
  });

  it('offers a retry after a timeout', async () => {
    const intercept = () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'));
    await renderWithHome(<SignInScreen />, { ...signedOut, intercept });

    requestCode(TEST_EMAIL);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('says that signing in needs a connection while offline', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);

    await renderWithHome(<SignInScreen />, { ...signedOut, services });

    expect(screen.getByText('Signing in needs a connection.')).toBeOnTheScreen();
  });

  it('points to the code when the phone has no passkey', async () => {
    const { device } = await renderWithHome(<SignInScreen />, signedOut);
    device.api.setRoute('POST /auth/passkey/sign-in/options', () => ({
      challengeId: '',
      options: {},
    }));
    device.services.passkeys.setResult({ status: 'noCredential' });

    fireEvent.press(screen.getByRole('button', { name: 'Sign in with a passkey' }));

    expect(await screen.findByText(/No Newel passkey is on this phone/)).toBeOnTheScreen();
  });
});

describe('CodeStep', () => {
  it('signs in as soon as a code with a space is pasted', async () => {
    const { device } = await renderWithHome(<CodeStep email={TEST_EMAIL} />, signedOut);
    device.api.accounts.codesByEmail.set(TEST_EMAIL, '123456');

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');

    await waitFor(() =>
      expect(device.runtime.state.getState().userRuntime?.user.email).toBe(TEST_EMAIL),
    );
  });

  it('says that a refused code is invalid or expired', async () => {
    await renderWithHome(<CodeStep email={TEST_EMAIL} />, signedOut);

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');

    expect(await screen.findByText('That code is invalid or expired.')).toBeOnTheScreen();
  });
});
