import { useMemo } from 'react';

import { useServices } from '@/shared/ports';

export interface PasskeyOfferStore {
  /** Does nothing once the user has answered the offer on this device. */
  enable(userId: string): Promise<void>;
  isOpen(userId: string): Promise<boolean>;
  close(userId: string): Promise<void>;
}

/** Remembers whether to offer a passkey. It is written at sign-in, before the user's data opens. */
export function usePasskeyOfferStore(): PasskeyOfferStore {
  const { storage, crashReports } = useServices();
  return useMemo(() => {
    const store = storage.open('passkey-offers');
    return {
      async enable(userId) {
        try {
          await store.setItem(userId, (await store.getItem(userId)) ?? 'open');
        } catch (error) {
          // The code has been used by now, so this failure must not stop the sign-in.
          crashReports.recordError(error as Error);
        }
      },
      isOpen: async userId => (await store.getItem(userId)) === 'open',
      close: userId => store.setItem(userId, 'closed'),
    };
  }, [crashReports, storage]);
}
