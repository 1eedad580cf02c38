import { Passkey } from 'react-native-passkey';
import type { PasskeyCreateRequest, PasskeyError, PasskeyGetRequest } from 'react-native-passkey';

import type { PasskeyResult, Passkeys } from '@/shared/ports';

const RESULTS_BY_ERROR_CODE: Partial<Record<string, PasskeyResult>> = {
  UserCancelled: { status: 'cancelled' },
  NoCredentials: { status: 'noCredential' },
  CredentialAlreadyExists: { status: 'alreadyRegistered' },
};

async function runCeremony(request: Promise<object>): Promise<PasskeyResult> {
  try {
    // The library's result types leave `type` optional, and WebAuthn requires it.
    return { status: 'completed', credential: { type: 'public-key', ...(await request) } };
  } catch (failure) {
    // The library rejects with a plain object, not an `Error`.
    const { error: code, message } = failure as PasskeyError;
    const result = RESULTS_BY_ERROR_CODE[code];
    if (result === undefined) {
      throw new Error(`The passkey request failed with code "${code}": ${message}`);
    }
    return result;
  }
}

export const nativePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => runCeremony(Passkey.create(options as unknown as PasskeyCreateRequest)),
  get: options => runCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
