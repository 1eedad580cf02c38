import { createApiClient } from '@/shared/api';

import { createFakeServices } from '../fakeServices';
import { createInMemoryTransport, InMemoryApi } from '.';
import { contractTests } from './contractSuite';

describe('the in-memory API', () => {
  it.each(Object.entries(contractTests))('%s', async (_name, runTest) => {
    const api = new InMemoryApi();
    const connection = { ...createFakeServices(), ...createInMemoryTransport(api) };
    await runTest({
      createClient: token => createApiClient({ ...connection, getToken: () => token ?? null }),
      readSignInCode: async email => api.accounts.codesByEmail.get(email) ?? '',
    });
  });
});
