import type { Schemas } from '@/shared/api';
import type { Profile } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

import { HttpError, type StoredUser } from './routeTypes';

const CREATED_AT = '2026-01-01T00:00:00Z';
const EXPIRES_AT = '2099-01-01T00:00:00Z';

export function toProfile(user: StoredUser): Profile {
  return { ...user, planExpiresAt: null, editableProjectId: null, createdAt: CREATED_AT };
}

export class Accounts {
  /** The unused sign-in code of each address. */
  readonly codesByEmail = new Map<string, string>();
  readonly usersByToken = new Map<string, StoredUser>();
  readonly usersByEmail = new Map<string, StoredUser>();
  private sentCodeCount = 0;

  /** Creates the account on first use. `id` is the id that a new account gets. */
  createSession(email: string, id = createId()): Schemas['SessionGrant'] {
    const existingUser = this.usersByEmail.get(email);
    const user = existingUser ?? { id, email, displayName: '', plan: 'free' };
    const token = createId();
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { token, expiresAt: EXPIRES_AT, user: toProfile(user), isNewUser: !existingUser };
  }

  sendCode(email: string): void {
    this.codesByEmail.set(email, String(100_000 + ++this.sentCodeCount));
  }

  verifyCode({ email, code }: Schemas['CodeVerification']): Schemas['SessionGrant'] {
    if (this.codesByEmail.get(email) !== code) {
      throw new HttpError(400, 'invalid_code');
    }
    this.codesByEmail.delete(email);
    return this.createSession(email);
  }

  authenticate(token: string | undefined): StoredUser {
    const user = this.usersByToken.get(token ?? '');
    if (!user) {
      throw new HttpError(401, 'invalid_token');
    }
    return user;
  }

  deleteUser(user: StoredUser): void {
    this.usersByEmail.delete(user.email);
    this.usersByToken.forEach((owner, token) => owner === user && this.usersByToken.delete(token));
  }
}
