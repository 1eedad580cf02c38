import { createId } from '@/shared/domain/ids';
import { createEmitter } from '@/shared/infrastructure/emitter';
import type { Push, PushMessage } from '@/shared/ports';

export interface FakePush extends Push {
  /** Every token that `getToken` has returned. */
  issuedTokens: Set<string>;
  setPermissionGranted(isGranted: boolean): void;
  fireMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  const issuedTokens = new Set<string>();
  const token = `fake-push-${createId()}`;
  let isPermissionGranted = true;

  return {
    issuedTokens,
    requestPermission: async () => isPermissionGranted,
    async getToken() {
      if (!isPermissionGranted) {
        return null;
      }
      issuedTokens.add(token);
      return token;
    },
    onMessage: messages.subscribe,
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    fireMessage: messages.emit,
  };
}
