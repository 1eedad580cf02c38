import { useEffect, useState } from 'react';

import { useServices } from '@/shared/ports';
import { useSessionUser } from '@/shared/sync';

import { usePasskeyOfferStore } from './usePasskeyOfferStore';
import { usePasskeyList } from './usePasskeys';

/** The offer shows after a sign-in by code, until the user has a passkey or dismisses it. */
export function usePasskeyOffer(): { isVisible: boolean; dismissOffer: () => void } {
  const { passkeys } = useServices();
  const userId = useSessionUser().id;
  const store = usePasskeyOfferStore();
  const [isOpen, setIsOpen] = useState(false);
  const passkeyList = usePasskeyList(isOpen);

  useEffect(() => {
    if (passkeys.isSupported()) void store.isOpen(userId).then(setIsOpen);
  }, [passkeys, store, userId]);

  return {
    isVisible: isOpen && passkeyList.data?.length === 0,
    dismissOffer: () => {
      setIsOpen(false);
      void store.close(userId);
    },
  };
}
