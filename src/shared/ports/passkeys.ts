/** WebAuthn options or a credential in their JSON form, with base64url binary fields. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyResult =
  | { status: 'completed'; credential: WebAuthnJson }
  | { status: 'cancelled' }
  /** `get` found no passkey for this app. */
  | { status: 'noCredential' }
  /** `create` found one of the options' `excludeCredentials` on the device. */
  | { status: 'alreadyRegistered' };

/** Both ceremonies reject on any failure that `PasskeyResult` does not name. */
export interface Passkeys {
  isSupported(): boolean;
  create(creationOptions: WebAuthnJson): Promise<PasskeyResult>;
  get(requestOptions: WebAuthnJson): Promise<PasskeyResult>;
}
