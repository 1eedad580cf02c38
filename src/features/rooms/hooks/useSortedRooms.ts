import { useMemo } from 'react';

import type { Room } from '@/shared/domain/entities';
import { useRows } from '@/shared/sync';

export function useSortedRooms(): readonly Room[] {
  const rooms = useRows('room');
  return useMemo(
    () => [...rooms].sort((first, second) => first.name.localeCompare(second.name)),
    [rooms],
  );
}
