import type { AxiosInstance } from 'axios';

import type { Change } from '@/shared/domain/changes';
import type { HomeReader } from '@/shared/domain/homeReader';
import { createId } from '@/shared/domain/ids';
import { flattenRows } from '@/shared/sync/engine/syncApi';
import { RowIndex } from '@/shared/sync/local/rowIndex';
import { stampChanges } from '@/shared/sync/local/stampChanges';

const MAX_MUTATION_CHANGES = 500;

/** Reads and writes one home through the sync routes, as another device would. */
export class HomeClient {
  private readonly rows = new RowIndex();
  private revision = 0;

  constructor(
    private readonly api: AxiosInstance,
    private readonly author: { userId: string; homeId: string },
  ) {}

  /** Downloads what changed, and returns the server's current rows. */
  async pullRows(): Promise<HomeReader> {
    const params = { homeId: this.author.homeId, since: this.revision };
    const { data: page } = await this.api.get('/sync', { params });
    flattenRows(page.rows).forEach(entityRow => this.rows.setRow(entityRow.row.id, entityRow));
    this.revision = page.revision;
    return page.hasMore ? this.pullRows() : this.rows;
  }

  async commit(changes: Change[]): Promise<void> {
    const edit = stampChanges(changes, id => this.rows.findStoredRow(id), this.author, Date.now());
    for (let start = 0; start < edit.changes.length; start += MAX_MUTATION_CHANGES) {
      const batch = edit.changes.slice(start, start + MAX_MUTATION_CHANGES);
      const mutations = [{ id: createId(), changes: batch }];
      await this.api.patch('/sync', { homeId: this.author.homeId, mutations });
    }
  }
}
