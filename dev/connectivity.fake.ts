import { createEmitter } from '@/shared/infrastructure/emitter';
import type { Connectivity } from '@/shared/ports';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(value);
      }
    },
  };
}
