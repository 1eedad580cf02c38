import type { EntityRows } from '@/shared/domain/entities';

import type { InMemoryApi } from '../inMemoryApi';
import { TEST_USER_ID } from './rows';

export const SECOND_HOME_ID = '00000000-0000-4000-8000-0000000000f2';

/** Gives the test user a home named "Cabin", in euros, that is not the active one. */
export function addSecondHome(api: InMemoryApi, rows: EntityRows): void {
  api.createHome(TEST_USER_ID, {
    id: SECOND_HOME_ID,
    name: 'Cabin',
    units: 'metric',
    currency: 'EUR',
  });
  api.writeRows(SECOND_HOME_ID, rows);
}
