import { ApiError, hasErrorCode, type ApiClient } from '@/shared/api';
import type { LocalFile, Services, Unsubscribe } from '@/shared/ports';
import { PLAN_LIMIT_STATUS, type SyncEngine } from '@/shared/sync';
import { SyncScheduler } from '@/shared/sync/engine/syncScheduler';
import { StoredValue } from '@/shared/sync/local/storedValue';

import { isFileDoc, type ContentRow } from '../domain/fileContent';
import type { ContentStore } from './contentStore';
import { refusalsSchema, setUploadProgress, setUploadRefusal, uploadStore } from './uploadStore';

/** Allows for 25 MB over a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;
/** The server ignores the part's name, and some HTTP stacks refuse one that is not ASCII. */
const PART_FILE_NAME = 'upload';

interface UploadQueueOptions {
  engine: SyncEngine;
  api: ApiClient;
  contentStore: ContentStore;
  services: Pick<Services, 'connectivity' | 'lifecycle' | 'localFiles' | 'crashReports'>;
  onPlanRefusal(code: string): void;
}

/**
 * Uploads, one at a time, each row that the server has without content and whose content is on
 * this device. The queue is derived from those two facts, so a restart loses nothing.
 */
export class UploadQueue {
  private readonly abortController = new AbortController();
  private readonly scheduler: SyncScheduler;
  /** Rows whose `storageKey` is set on the server, whether or not it has been pulled. */
  private readonly uploadedIds = new Set<string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: UploadQueueOptions) {
    this.scheduler = new SyncScheduler(
      () => this.runRound(),
      () => !this.abortController.signal.aborted && options.services.connectivity.isOnline(),
    );
  }

  async start(): Promise<void> {
    const { engine, services } = this.options;
    const { features } = engine.data.stores;
    const refusals = new StoredValue(features, 'uploadRefusals.v1', refusalsSchema, {});
    await refusals.load().catch(services.crashReports.recordError);
    if (this.abortController.signal.aborted) return;

    uploadStore.setState({ progressById: {}, refusalsById: refusals.value });
    this.subscriptions = [
      engine.data.changes.subscribe(() => this.scheduler.requestRound()),
      services.connectivity.subscribe(() => this.scheduler.runRoundNow()),
      services.lifecycle.subscribe(() => this.scheduler.runRoundNow()),
      uploadStore.subscribe(({ refusalsById }, previous) => {
        if (refusalsById === previous.refusalsById) return;
        refusals.save(refusalsById).catch(services.crashReports.recordError);
        this.scheduler.requestRound();
      }),
    ];
    await this.scheduler.runRoundNow();
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    await this.scheduler.stop();
  }

  /** Resolves to false when an upload failed in a way that a later attempt can fix. */
  private async runRound(): Promise<boolean> {
    const { contentStore, services } = this.options;
    const planRefusalCodes = new Set<string>();
    let isSuccessful = true;
    for (const row of this.listWaitingRows()) {
      try {
        const file = await contentStore.findOriginal(row);
        if (file) await this.uploadContent(row, file);
      } catch (error) {
        // The row was deleted while it waited. It leaves the queue, and returns with Undo.
        const isRowMissing = hasErrorCode(error, 'row_not_found');
        if (error instanceof ApiError && error.isRefusal && !isRowMissing) {
          setUploadRefusal(row.id, { code: error.code, capabilities: this.getCapabilities(row) });
          if (error.status === PLAN_LIMIT_STATUS) planRefusalCodes.add(error.code);
        } else {
          isSuccessful = false;
          if (!(error instanceof ApiError)) services.crashReports.recordError(error as Error);
        }
      }
    }
    planRefusalCodes.forEach(code => this.options.onPlanRefusal(code));
    return isSuccessful;
  }

  private listWaitingRows(): ContentRow[] {
    const { refusalsById } = uploadStore.getState();
    return this.options.engine.data
      .listHomes()
      .flatMap(({ reader, replica }) =>
        [
          ...reader.listRowsBy('fileDoc', 'storageKey', null),
          ...reader.listRowsBy('inspirationPin', 'storageKey', null),
        ].filter(row => row.kind !== 'url' && replica.getRow(row.id) !== undefined),
      )
      .filter(row => !this.uploadedIds.has(row.id))
      .filter(row => refusalsById[row.id]?.capabilities !== this.getCapabilities(row));
  }

  private getCapabilities({ homeId }: ContentRow): string {
    return JSON.stringify(this.options.engine.data.findListing(homeId)?.capabilities ?? null);
  }

  private async uploadContent(row: ContentRow, file: LocalFile): Promise<void> {
    const { api, engine, services } = this.options;
    const body = new FormData();
    await services.localFiles.appendToForm(body, 'file', { ...file, name: PART_FILE_NAME });
    setUploadProgress(row.id, 0);
    try {
      const entity = isFileDoc(row) ? 'fileDoc' : 'inspirationPin';
      const { revision } = await api.post('/files', {
        query: { homeId: row.homeId, entity, rowId: row.id },
        body,
        timeout: UPLOAD_TIMEOUT_MS,
        signal: this.abortController.signal,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress(row.id, progress),
      });
      this.uploadedIds.add(row.id);
      setUploadRefusal(row.id, null);
      engine.notifyHomeChanged(row.homeId, revision);
    } finally {
      setUploadProgress(row.id, null);
    }
  }
}
