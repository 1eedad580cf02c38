import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { ApiClient, Schemas } from '@/shared/api/apiTypes';
import rowDefaults from '@/shared/api/generated/rowDefaults.json';

import { buildCapabilities } from './homeListing';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** What the suite needs from an implementation of the API. */
export interface ContractTarget {
  createClient(token?: string): ApiClient;
  readSignInCode(email: string): Promise<string>;
}

type Change = Schemas['Change'];

function createEmail(): string {
  return `contract.${randomUUID()}@example.com`;
}

async function signIn(target: ContractTarget): Promise<ApiClient> {
  const email = createEmail();
  await target.createClient().post('/auth/code', { body: { email } });
  const body = { email, code: await target.readSignInCode(email) };
  return target.createClient((await target.createClient().post('/auth/verify', { body })).token);
}

/** A new user on the free plan, with one home that has one room. */
async function createHome(target: ContractTarget) {
  const api = await signIn(target);
  const [homeId, roomId] = [randomUUID(), randomUUID()];
  const fields = { id: homeId, name: 'Home', units: 'metric', currency: 'EUR' } as const;
  await api.post('/homes', { body: fields });

  const push = (...mutations: Schemas['Mutation'][]) =>
    api.patch('/sync', { body: { homeId, mutations } });
  const pull = (since = 0) => api.get('/sync', { query: { homeId, since } });
  const readRoom = async () => (await pull()).rows.room?.find(({ id }) => id === roomId);
  const updateRoom = (values: Schemas['RoomUpdate'], timestamp: number) =>
    buildMutation({
      entity: 'room',
      operation: 'update',
      id: roomId,
      fields: values,
      timestamps: Object.fromEntries(Object.keys(values).map(field => [field, timestamp])),
    });

  await push(
    buildMutation({ entity: 'room', operation: 'create', id: roomId, fields: { name: 'Kitchen' } }),
  );
  return { api, fields, homeId, roomId, push, pull, readRoom, updateRoom };
}

function buildMutation(change: Change): Schemas['Mutation'] {
  return { id: randomUUID(), changes: [change] };
}

function createProject(id = randomUUID()): Schemas['Mutation'] {
  const fields = { name: 'Kitchen', templateKey: 'kitchen', startDate: '2027-02-01' } as const;
  return buildMutation({ entity: 'project', operation: 'create', id, fields });
}

function createItem(projectId: string): Schemas['Mutation'] {
  const fields = { projectId, name: 'Sink' };
  return buildMutation({ entity: 'item', operation: 'create', id: randomUUID(), fields });
}

/** The behavior that the app relies on. Jest runs it in memory, and Playwright on the real server. */
export const contractTests: Record<string, (target: ContractTarget) => Promise<void>> = {
  async 'refuses a sign-in code that was already used'(target) {
    const [api, email] = [target.createClient(), createEmail()];
    await api.post('/auth/code', { body: { email } });
    const body = { email, code: await target.readSignInCode(email) };
    await api.post('/auth/verify', { body });
    await assert.rejects(api.post('/auth/verify', { body }), { status: 400, code: 'invalid_code' });
  },

  async 'answers 401 after sign-out'(target) {
    const api = await signIn(target);
    await api.post('/auth/sign-out');
    await assert.rejects(api.get('/homes'), { status: 401 });
  },

  async 'creates one home for a repeated request'(target) {
    const { api, fields } = await createHome(target);
    await api.post('/homes', { body: fields });
    assert.equal((await api.get('/homes')).length, 1);
  },

  async 'lists the capabilities of a free owner'(target) {
    const { api } = await createHome(target);
    const [home] = await api.get('/homes');
    assert.deepEqual(home?.capabilities, {
      ...home?.capabilities,
      ...buildCapabilities('owner', 'free'),
    });
  },

  async 'hides a home from another user'(target) {
    const { homeId } = await createHome(target);
    const pull = (await signIn(target)).get('/sync', { query: { homeId, since: 0 } });
    await assert.rejects(pull, { status: 404, code: 'home_not_found' });
  },

  async 'fills omitted fields with the generated defaults'(target) {
    const { push } = await createHome(target);
    const projectId = randomUUID();
    const [item] = (await push(createProject(projectId), createItem(projectId))).rows.item ?? [];
    assert.deepEqual(item, { ...item, ...rowDefaults.item });
  },

  async 'keeps the latest timestamp of each field'(target) {
    const { push, readRoom, updateRoom } = await createHome(target);
    await push(updateRoom({ name: 'Newer' }, 2000));
    await push(updateRoom({ name: 'Older', lengthFt: 12 }, 1000));
    const room = await readRoom();
    assert.deepEqual([room?.name, room?.lengthFt], ['Newer', 12]);
  },

  async 'gives a tie to the later arrival'(target) {
    const { push, readRoom, updateRoom } = await createHome(target);
    await push(updateRoom({ name: 'First' }, 1000), updateRoom({ name: 'Second' }, 1000));
    assert.equal((await readRoom())?.name, 'Second');
  },

  async 'clamps a timestamp that is a year ahead'(target) {
    const { push, readRoom, updateRoom } = await createHome(target);
    const { serverTime } = await push(updateRoom({ name: 'Ahead' }, Date.now() + YEAR_MS));
    await push(updateRoom({ name: 'Later' }, serverTime + 1));
    assert.equal((await readRoom())?.name, 'Later');
  },

  async 'skips a repeated mutation and returns its current rows'(target) {
    const { push, updateRoom } = await createHome(target);
    const mutation = updateRoom({ name: 'First' }, 1000);
    await push(mutation, updateRoom({ name: 'Second' }, 1000));
    assert.equal((await push(mutation)).rows.room?.[0]?.name, 'Second');
  },

  async 'changes nothing for a create of an existing id'(target) {
    const { push, readRoom, roomId } = await createHome(target);
    await push(
      buildMutation({ entity: 'room', operation: 'create', id: roomId, fields: { name: 'Other' } }),
    );
    assert.equal((await readRoom())?.name, 'Kitchen');
  },

  async 'names the invalid mutation of a request'(target) {
    const { push, updateRoom } = await createHome(target);
    const invalid = updateRoom({ name: 'x'.repeat(201) }, 1000);
    const pushed = push(updateRoom({ lengthFt: 12 }, 1000), invalid);
    await assert.rejects(pushed, { status: 422, code: 'invalid_request', mutationId: invalid.id });
  },

  async 'applies nothing of a refused request'(target) {
    const { push, readRoom, updateRoom } = await createHome(target);
    const pushed = push(updateRoom({ name: 'Valid' }, 1000), createItem(randomUUID()));
    await assert.rejects(pushed, { code: 'invalid_reference' });
    assert.equal((await readRoom())?.name, 'Kitchen');
  },

  async 'refuses a second open project on the free plan'(target) {
    const { push } = await createHome(target);
    const second = createProject();
    await assert.rejects(push(createProject(), second), {
      status: 402,
      code: 'project_limit',
      mutationId: second.id,
    });
  },

  async 'pulls a deletion, and no unchanged row'(target) {
    const { push, pull, updateRoom } = await createHome(target);
    const { revision } = await pull();
    await push(updateRoom({ deletedAt: '2027-01-01T00:00:00Z' }, 1000));
    const { rows } = await pull(revision);
    assert.deepEqual(
      [rows.home ?? [], rows.room?.map(room => room.deletedAt)],
      [[], ['2027-01-01T00:00:00Z']],
    );
  },
};
