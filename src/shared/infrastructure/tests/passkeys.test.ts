import { Passkey } from 'react-native-passkey';

import { nativePasskeys } from '../passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn() } }));

const createPasskey = Passkey.create as jest.Mock;

test('a credential without a type gets the one that WebAuthn requires', async () => {
  createPasskey.mockResolvedValue({ id: 'abc' });

  expect(await nativePasskeys.create({})).toEqual({
    status: 'completed',
    credential: { id: 'abc', type: 'public-key' },
  });
});

test.each([
  ['UserCancelled', 'cancelled'],
  ['NoCredentials', 'noCredential'],
  ['CredentialAlreadyExists', 'alreadyRegistered'],
])('the error %s resolves as %s', async (error, status) => {
  createPasskey.mockRejectedValue({ error, message: '' });

  expect(await nativePasskeys.create({})).toEqual({ status });
});

test('any other failure rejects with an Error that names its code', async () => {
  createPasskey.mockRejectedValue({ error: 'BadConfiguration', message: 'No associated domain' });

  await expect(nativePasskeys.create({})).rejects.toThrow('"BadConfiguration"');
});
