import type { PasskeyResult, Passkeys } from '@/shared/ports';

async function runCeremony(request: Promise<Credential | null>): Promise<PasskeyResult> {
  try {
    const credential = await request;
    return credential instanceof PublicKeyCredential
      ? { status: 'completed', credential: { ...credential.toJSON() } }
      : { status: 'noCredential' };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return { status: 'cancelled' };
    }
    if (error instanceof DOMException && error.name === 'InvalidStateError') {
      return { status: 'alreadyRegistered' };
    }
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  create(creationOptions) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      creationOptions as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return runCeremony(navigator.credentials.create({ publicKey }));
  },
  get(requestOptions) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      requestOptions as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return runCeremony(navigator.credentials.get({ publicKey }));
  },
};
