import { useMutation, useQuery } from '@tanstack/react-query';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import { useActiveHomeId, useUserStore } from '@/shared/sync';

interface DigestDismissal {
  /** True until the stored date is read, so that a dismissed banner does not flash. */
  isDismissed: boolean;
  dismiss: () => void;
}

/** Hides the active home's digest banner on this device for the rest of `today`. */
export function useDigestDismissal(today: CalendarDate): DigestDismissal {
  const store = useUserStore();
  const storageKey = `digest.v1.dismissedOn.${useActiveHomeId()}`;
  const query = useQuery({
    queryKey: [storageKey],
    queryFn: () => store.getItem(storageKey),
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: () => store.setItem(storageKey, today),
    onSuccess: () => query.refetch(),
  });
  return { isDismissed: query.isPending || query.data === today, dismiss: () => mutate() };
}
