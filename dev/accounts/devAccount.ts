import type { AxiosInstance } from 'axios';

import type { Home } from '@/shared/domain/entities';
import { deriveId } from '@/shared/domain/ids';
import type { SessionGrant } from '@/shared/session/sessionStore';

import { createHttpClient, createSession } from './devApi';
import type { PlanName } from './devApi';
import { HomeClient } from './homeClient';

export type HomeOptions = Partial<Pick<Home, 'name' | 'units' | 'currency'>>;

/** A user of the development server. `homeId` and `home` are usable after `createHome`. */
export interface DevAccount {
  email: string;
  userId: string;
  session: SessionGrant;
  apiUrl: string;
  /** Signed in as this user. */
  api: AxiosInstance;
  homeId: string;
  home: HomeClient;
  /** Returns the same row id for the same `key`, as the demo home's parts do. */
  getId(key: string): string;
  createHome(options?: HomeOptions): Promise<void>;
}

export async function openAccount(
  apiUrl: string,
  email: string,
  plan?: PlanName,
): Promise<DevAccount> {
  const session = await createSession(apiUrl, email, plan);
  const api = createHttpClient(apiUrl, session.token);
  const userId = session.user.id;
  const homeId = deriveId(userId, 'home');

  return {
    email,
    userId,
    session,
    apiUrl,
    api,
    homeId,
    home: new HomeClient(api, { userId, homeId }),
    getId: key => deriveId(homeId, key),
    async createHome({ name = 'Maple Street', units = 'imperial', currency = 'USD' } = {}) {
      await api.post('/homes', { id: homeId, name, units, currency });
    },
  };
}
