import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export const refusalsSchema = z.record(
  z.string(),
  z.object({
    code: z.string(),
    /** The home's capabilities at the time, as JSON. The upload is retried when they change. */
    capabilities: z.string(),
  }),
);

type RefusalsById = z.infer<typeof refusalsSchema>;

interface UploadStates {
  /** The fraction sent, from 0 to 1, of each upload that is in progress. */
  progressById: Record<string, number>;
  refusalsById: RefusalsById;
}

/** Written by the signed-in user's `UploadQueue`. */
export const uploadStore = createStore<UploadStates>(() => ({
  progressById: {},
  refusalsById: {},
}));

function setEntry<Value>(
  entries: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const otherEntries = Object.entries(entries).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries(value === null ? otherEntries : [...otherEntries, [key, value]]);
}

export function setUploadProgress(rowId: string, progress: number | null): void {
  uploadStore.setState(state => ({ progressById: setEntry(state.progressById, rowId, progress) }));
}

export function setUploadRefusal(rowId: string, refusal: RefusalsById[string] | null): void {
  uploadStore.setState(state => ({ refusalsById: setEntry(state.refusalsById, rowId, refusal) }));
}

export function retryUpload(rowId: string): void {
  setUploadRefusal(rowId, null);
}
