import { test } from '@playwright/test';

import { createApiClient } from '@/shared/api/apiClient';

import { createFakeConnectivity } from '../dev/connectivity.fake';
import { contractTests, type ContractTarget } from '../dev/inMemoryApi/contractSuite';
import { API_URL } from './support/environment';
import { readSignInCode } from './support/users';

const realServer: ContractTarget = {
  createClient: token =>
    createApiClient({
      apiUrl: API_URL,
      connectivity: createFakeConnectivity(),
      getToken: () => token ?? null,
    }),
  readSignInCode,
};

test.describe('the real server', () => {
  for (const [name, runTest] of Object.entries(contractTests)) {
    test(name, () => runTest(realServer));
  }
});
