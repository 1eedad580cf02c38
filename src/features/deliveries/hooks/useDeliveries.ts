import { useMemo } from 'react';

import { useToday } from '@/shared/ports';
import { useHomeReader } from '@/shared/sync';

import { listDeliveries, listOpenReturns, type Delivery } from '../domain/deliveries';

/** Returns what is arriving, then what can still be returned. */
export function useDeliveries(): Delivery[] {
  const reader = useHomeReader();
  const today = useToday();
  return useMemo(
    () => [...listDeliveries(reader, today), ...listOpenReturns(reader, today)],
    [reader, today],
  );
}
