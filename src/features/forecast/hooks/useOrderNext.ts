import { useMemo } from 'react';

import { useToday } from '@/shared/ports';
import { useHomeReader } from '@/shared/sync';

import { listOrderNext, type OrderNextEntry } from '../domain/orderNext';

interface OrderNext {
  readonly entries: readonly OrderNextEntry[];
  readonly hasSeveralProjects: boolean;
}

export function useOrderNext(): OrderNext {
  const reader = useHomeReader();
  const today = useToday();
  return useMemo(() => {
    const entries = listOrderNext(reader, today);
    return {
      entries,
      hasSeveralProjects: new Set(entries.map(entry => entry.project.id)).size > 1,
    };
  }, [reader, today]);
}
