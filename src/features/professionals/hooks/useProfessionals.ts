import { useMemo } from 'react';

import type { Professional } from '@/shared/domain/entities';
import { useRows } from '@/shared/sync';

/** The home's professionals, by name. */
export function useProfessionals(): Professional[] {
  const professionals = useRows('professional');
  return useMemo(
    () => [...professionals].sort((first, second) => first.name.localeCompare(second.name)),
    [professionals],
  );
}
