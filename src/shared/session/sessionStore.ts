import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/shared/api';
import { parseJson } from '@/shared/infrastructure/parseJson';
import type { Services } from '@/shared/ports';

const SESSION_KEY = 'session.v1';
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

const userSchema = z.object({ id: z.string(), email: z.string() });

const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** When the token arrived, on the device's clock. */
  receivedAt: z.number(),
});

export type SessionUser = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** The part of a sign-in or renewal response that the session keeps. */
export type SessionGrant = Pick<Session, 'token' | 'user'>;

export interface SessionState {
  session: Session | null;
  /** The server rejected the token. Local data stays open, and sync waits for a new sign-in. */
  isExpired: boolean;
}

/** The signed-in user and their token, kept in secure storage. */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({ session: null, isExpired: false }));

  constructor(private readonly services: Pick<Services, 'secureStorage' | 'clock'>) {}

  /** Needs no connection. An unreadable value counts as signed out. */
  async restore(): Promise<void> {
    const text = await this.services.secureStorage.getItem(SESSION_KEY).catch(() => null);
    const result = sessionSchema.safeParse(parseJson(text));
    this.state.setState({ session: result.data ?? null });
  }

  async save({ token, user }: SessionGrant): Promise<void> {
    const session = { token, user: userSchema.parse(user), receivedAt: this.services.clock.now() };
    await this.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    this.state.setState({ session, isExpired: false });
  }

  async clear(): Promise<void> {
    // The state goes first, so that a renewal that is in flight cannot store the session again.
    this.state.setState({ session: null, isExpired: false });
    await this.services.secureStorage.removeItem(SESSION_KEY);
  }

  /** Returns null when another user is signed in, so that no request uses the wrong account. */
  getToken(userId: string): string | null {
    const { session } = this.state.getState();
    return session?.user.id === userId ? session.token : null;
  }

  /** Ignores a `token` that has been replaced since the request was sent. */
  markTokenRejected(token: string): void {
    if (this.state.getState().session?.token === token) {
      this.state.setState({ isExpired: true });
    }
  }

  /** Exchanges a token that is more than a day old for a new one. */
  async renewIfDue(api: ApiClient): Promise<void> {
    const { session } = this.state.getState();
    if (session && Math.abs(this.services.clock.now() - session.receivedAt) > RENEWAL_INTERVAL_MS) {
      const grant = await api.post('/auth/refresh');
      if (this.state.getState().session === session) {
        await this.save(grant);
      }
    }
  }
}
