import type { z } from 'zod';

import { parseJson } from '@/shared/infrastructure/parseJson';
import type { KeyValueStore } from '@/shared/ports';

import { createSerialQueue } from './storageAccess';

/** One small JSON value that can be fetched again, so an unreadable one keeps `value` as it is. */
export class StoredValue<Value> {
  private storedText: string | null = null;
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly store: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
    public value: Value,
  ) {}

  async load(): Promise<void> {
    this.storedText = await this.store.getItem(this.key);
    const result = this.schema.safeParse(parseJson(this.storedText));
    if (result.success) {
      this.value = result.data;
    }
  }

  /** Changes `value` at once, and resolves when it is stored. */
  save(value: Value): Promise<void> {
    this.value = value;
    const text = JSON.stringify(value);
    return this.enqueue(async () => {
      if (text !== this.storedText) {
        await this.store.setItem(this.key, text);
        this.storedText = text;
      }
    });
  }
}
