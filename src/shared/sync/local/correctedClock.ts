import { z } from 'zod';

import type { Clock, KeyValueStore } from '@/shared/ports';

import { StoredValue } from './storedValue';

/** A smaller difference is network delay, and is not worth a storage write. */
const OFFSET_TOLERANCE_MS = 1000;

/** The device's clock, shifted by its last known difference from the server's. */
export class CorrectedClock implements Clock {
  private readonly offsetMs: StoredValue<number>;

  constructor(
    private readonly deviceClock: Clock,
    store: KeyValueStore,
  ) {
    this.offsetMs = new StoredValue(store, 'clockOffset.v1', z.number(), 0);
  }

  load(): Promise<void> {
    return this.offsetMs.load();
  }

  now(): number {
    return Math.round(this.deviceClock.now() + this.offsetMs.value);
  }

  async correct(serverTime: number): Promise<void> {
    if (Math.abs(serverTime - this.now()) > OFFSET_TOLERANCE_MS) {
      await this.offsetMs.save(serverTime - this.deviceClock.now());
    }
  }
}
