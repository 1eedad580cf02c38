import type { HomeReader } from '@/shared/domain/homeReader';
import { createEmitter } from '@/shared/infrastructure/emitter';
import type { Emitter } from '@/shared/infrastructure/emitter';

export interface SyncEvents {
  /** An edit was stored, a pull completed, or an online request's rows were applied. */
  homeChanged: {
    homeId: string;
    reader: HomeReader;
    cause: 'edit' | 'pull';
    isFirstDownload: boolean;
  };
  /** The server refused an edit with 402. It is sent again by itself after an upgrade. */
  planLimitReached: { homeId: string; code: string };
}

export type SyncEmitters = { [Name in keyof SyncEvents]: Emitter<SyncEvents[Name]> };

export function createSyncEmitters(): SyncEmitters {
  return { homeChanged: createEmitter(), planLimitReached: createEmitter() };
}
