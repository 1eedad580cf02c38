import type { PasskeyResult, Passkeys } from '@/shared/ports';

export interface FakePasskeys extends Passkeys {
  /** Sets the result of both ceremonies. The default is `cancelled`. */
  setResult(result: PasskeyResult): void;
}

export function createFakePasskeys(): FakePasskeys {
  let result: PasskeyResult = { status: 'cancelled' };
  return {
    isSupported: () => true,
    create: async () => result,
    get: async () => result,
    setResult(value) {
      result = value;
    },
  };
}
