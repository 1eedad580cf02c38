import type { ApiClient, Schemas } from '@/shared/api';
import type { EntityName, EntityRows, HomeListing } from '@/shared/domain/entities';

import type { CorrectedClock } from '../local/correctedClock';
import type { EntityRow, OutboxEntry, UntypedRow } from '../local/records';

/** A full page or batch can be several megabytes on a weak connection. */
const SYNC_TIMEOUT_MS = 60_000;

export interface PulledPage {
  rows: EntityRow[];
  revision: number;
  accessVersion: number;
  hasMore: boolean;
  isSnapshot: boolean;
}

export interface SyncApi {
  listHomes(): Promise<HomeListing[]>;
  /** Resolves to the merged rows. */
  pushEntries(homeId: string, entries: readonly OutboxEntry[]): Promise<EntityRow[]>;
  pullPage(homeId: string, sinceRevision: number): Promise<PulledPage>;
}

export function flattenRows(rowsByEntity: EntityRows): EntityRow[] {
  const entries = Object.entries(rowsByEntity) as [EntityName, readonly UntypedRow[]][];
  return entries.flatMap(([entity, rows]) => rows.map(row => ({ entity, row })));
}

export function createSyncApi(api: ApiClient, clock: CorrectedClock, signal: AbortSignal): SyncApi {
  const transferOptions = { signal, timeout: SYNC_TIMEOUT_MS };
  return {
    listHomes: () => api.get('/homes', { signal }),

    async pushEntries(homeId, entries) {
      const mutations = entries.map(({ id, changes }) => ({
        id,
        changes,
      })) as Schemas['Mutation'][];
      const response = await api.patch('/sync', {
        body: { homeId, mutations },
        ...transferOptions,
      });
      await clock.correct(response.serverTime);
      return flattenRows(response.rows);
    },

    async pullPage(homeId, since) {
      const response = await api.get('/sync', { query: { homeId, since }, ...transferOptions });
      await clock.correct(response.serverTime);
      return { ...response, rows: flattenRows(response.rows) };
    },
  };
}
