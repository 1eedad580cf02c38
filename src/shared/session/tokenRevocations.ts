import { z } from 'zod';

import { hasErrorStatus, type ApiClient } from '@/shared/api';
import { parseJson } from '@/shared/infrastructure/parseJson';
import type { SecureStorage } from '@/shared/ports';

const TOKENS_KEY = 'tokensToRevoke.v1';

/** Sign-out waits this long for the server, then continues without it. */
const REVOCATION_TIMEOUT_MS = 3000;

/** The tokens of ended sessions, kept until the server has revoked them. Calls must not overlap. */
export class TokenRevocations {
  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly createApi: (token: string) => ApiClient,
  ) {}

  async addToken(token: string): Promise<void> {
    await this.writeTokens([...(await this.readTokens()), token]);
  }

  async revokeTokens(): Promise<void> {
    const tokens = await this.readTokens();
    if (tokens.length > 0) {
      const results = await Promise.all(tokens.map(token => this.revokeToken(token)));
      await this.writeTokens(tokens.filter((_, index) => !results[index]));
    }
  }

  /** Resolves to whether `token` is now invalid. */
  private async revokeToken(token: string): Promise<boolean> {
    try {
      await this.createApi(token).post('/auth/sign-out', { timeout: REVOCATION_TIMEOUT_MS });
      return true;
    } catch (error) {
      return hasErrorStatus(error, 401);
    }
  }

  private async readTokens(): Promise<string[]> {
    const text = await this.secureStorage.getItem(TOKENS_KEY);
    return z.array(z.string()).catch([]).parse(parseJson(text));
  }

  private writeTokens(tokens: string[]): Promise<void> {
    return tokens.length > 0
      ? this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
      : this.secureStorage.removeItem(TOKENS_KEY);
  }
}
