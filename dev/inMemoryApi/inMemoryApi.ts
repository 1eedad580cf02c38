import type { Schemas } from '@/shared/api';
import type { Capabilities, EntityRows, HomeListing, Plan, Role } from '@/shared/domain/entities';
import { createEmitter } from '@/shared/infrastructure/emitter';
import type { Clock } from '@/shared/ports';
import type { LiveNotice } from '@/shared/sync/engine/liveUpdates';
import { flattenRows } from '@/shared/sync/engine/syncApi';

import { buildRow } from '../testing/rows';
import { Accounts, toProfile } from './accounts';
import { buildCapabilities, buildListing } from './homeListing';
import { groupRows, HttpError } from './routeTypes';
import type { ApiRequest, RouteHandler, StoredHome, StoredUser } from './routeTypes';
import { pushMutations, readContractorSnapshot, readPage } from './syncRoutes';
import type { PushedMutation } from './syncRoutes';

/** The API's sign-in, profile, home and sync routes, for tests. See contractSuite.ts. */
export class InMemoryApi {
  readonly accounts = new Accounts();
  readonly homesById = new Map<string, StoredHome>();
  readonly notices = createEmitter<LiveNotice>();
  /** Every request so far, in order. */
  readonly requests: ApiRequest[] = [];
  /** Replaces computed capabilities in every home, such as `readOnlyProjectIds` after a lapse. */
  capabilityOverrides: Partial<Capabilities> = {};
  pageSize = 1000;
  private readonly routes = new Map<string, RouteHandler>();

  constructor(private readonly clock: Clock = Date) {
    this.addAccountRoutes();
    this.addHomeRoutes();
  }

  /** Adds or replaces the handler of a route such as "GET /mailbox". `*` matches a last segment. */
  setRoute(route: string, handler: RouteHandler): void {
    this.routes.set(route, handler);
  }

  handleRequest(request: ApiRequest): unknown {
    this.requests.push(request);
    const route = `${request.method} ${request.path}`;
    const handler = this.routes.get(route) ?? this.routes.get(route.replace(/[^/]+$/, '*'));
    if (!handler) {
      throw new HttpError(404, 'not_found');
    }
    return handler(request);
  }

  createHome(ownerId: string, fields: Schemas['HomeCreate']): StoredHome {
    const home: StoredHome = {
      id: fields.id,
      revision: 0,
      accessVersion: 1,
      ownerId,
      rolesByUserId: new Map([[ownerId, 'owner']]),
      rowsById: new Map(),
      appliedMutationIds: new Set(),
    };
    this.homesById.set(home.id, home);
    this.writeRows(home.id, { home: [buildRow('home', { ...fields, homeId: home.id })] });
    return home;
  }

  /** Stores `rows` without checks, as one revision, as a job or another member would. */
  writeRows(homeId: string, rows: EntityRows): void {
    const home = this.getHome(homeId);
    home.revision += 1;
    for (const { entity, row } of flattenRows(rows)) {
      home.rowsById.set(row.id, { entity, row: { ...row, homeId, revision: home.revision } });
    }
    this.notices.emit({ type: 'home', homeId, revision: home.revision });
  }

  readRows(homeId: string): EntityRows {
    return groupRows(this.getHome(homeId).rowsById.values());
  }

  /** A null `role` revokes the user's access. */
  setRole(homeId: string, userId: string, role: Role | null): void {
    const home = this.getHome(homeId);
    if (role) {
      home.rolesByUserId.set(userId, role);
    } else {
      home.rolesByUserId.delete(userId);
    }
    home.accessVersion += 1;
    this.notices.emit({ type: 'homes' });
  }

  setPlan(userId: string, plan: Plan): void {
    Object.assign(this.findUser(userId) ?? {}, { plan });
    this.notices.emit({ type: 'homes' });
  }

  private findUser(userId: string): StoredUser | undefined {
    return [...this.accounts.usersByEmail.values()].find(({ id }) => id === userId);
  }

  private getHome(homeId: string): StoredHome {
    const home = this.homesById.get(homeId);
    if (!home) {
      throw new HttpError(404, 'home_not_found');
    }
    return home;
  }

  private getListing(homeId: string, token: string | undefined): HomeListing {
    const user = this.accounts.authenticate(token);
    const home = this.getHome(homeId);
    const role = home.rolesByUserId.get(user.id);
    if (!role) {
      throw new HttpError(404, 'home_not_found');
    }
    const capabilities = buildCapabilities(role, this.findUser(home.ownerId)?.plan ?? 'free');
    return buildListing(home, role, { ...capabilities, ...this.capabilityOverrides });
  }

  private addAccountRoutes(): void {
    const { accounts } = this;
    this.setRoute('POST /auth/code', ({ body }) =>
      accounts.sendCode((body as Schemas['CodeRequest']).email),
    );
    this.setRoute('POST /auth/verify', ({ body }) =>
      accounts.verifyCode(body as Schemas['CodeVerification']),
    );
    this.setRoute('POST /auth/refresh', ({ token }) =>
      accounts.createSession(accounts.authenticate(token).email),
    );
    this.setRoute('POST /auth/sign-out', ({ token = '' }) => {
      accounts.usersByToken.delete(token);
    });
    this.setRoute('GET /me', ({ token }) => toProfile(accounts.authenticate(token)));
    this.setRoute('PATCH /me', ({ token, body }) =>
      toProfile(Object.assign(accounts.authenticate(token), body)),
    );
    this.setRoute('DELETE /me', ({ token }) => accounts.deleteUser(accounts.authenticate(token)));
  }

  private addHomeRoutes(): void {
    this.setRoute('GET /homes', ({ token }) => {
      const user = this.accounts.authenticate(token);
      const homes = [...this.homesById.values()].filter(home => home.rolesByUserId.has(user.id));
      return homes.map(({ id }) => this.getListing(id, token));
    });
    this.setRoute('POST /homes', ({ token, body }) => {
      const fields = body as Schemas['HomeCreate'];
      if (!this.homesById.has(fields.id)) {
        this.createHome(this.accounts.authenticate(token).id, fields);
      }
      return this.getListing(fields.id, token);
    });
    this.setRoute('DELETE /homes/*', ({ token, path }) => {
      this.homesById.delete(this.getListing(path.replace('/homes/', ''), token).id);
    });
    this.setRoute('PATCH /sync', request => this.handlePush(request));
    this.setRoute('GET /sync', request => this.handlePull(request));
  }

  private handlePush({ token, body }: ApiRequest): unknown {
    const { homeId, mutations } = body as { homeId: string; mutations: PushedMutation[] };
    const { capabilities } = this.getListing(homeId, token);
    const home = this.getHome(homeId);
    const userId = this.accounts.authenticate(token).id;
    const now = this.clock.now();
    const rows = pushMutations(home, mutations, { userId, homeId, capabilities, now });
    this.notices.emit({ type: 'home', homeId, revision: home.revision });
    return { revision: home.revision, serverTime: now, rows: groupRows(rows) };
  }

  private handlePull({ token, query }: ApiRequest): unknown {
    const { id, role, accessVersion } = this.getListing(String(query.homeId), token);
    const home = this.getHome(id);
    const page =
      role === 'contractor'
        ? readContractorSnapshot(home)
        : readPage(home, Number(query.since), this.pageSize);
    return { ...page, rows: groupRows(page.rows), accessVersion, serverTime: this.clock.now() };
  }
}
