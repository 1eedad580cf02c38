import type { KeyValueStore } from '@/shared/ports';

/** SQLite on Android binds at most 999 parameters, and a write binds two for each key. */
const MAX_KEYS_PER_CALL = 450;

export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export async function readValues(store: KeyValueStore, keys: string[]): Promise<string[]> {
  const chunks = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
  const results = await Promise.all(chunks.map(chunk => store.getMany(chunk)));
  return results.flatMap(result => Object.values(result)).filter(value => value !== null);
}

/** Stores each value as JSON. Up to `MAX_KEYS_PER_CALL` entries are one transaction. */
export async function writeValues(
  store: KeyValueStore,
  entries: readonly (readonly [key: string, value: unknown])[],
): Promise<void> {
  for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
    await store.setMany(
      Object.fromEntries(chunk.map(([key, value]) => [key, JSON.stringify(value)])),
    );
  }
}

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await store.removeMany(chunk);
  }
}

/** Runs each task after the previous one has settled. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
