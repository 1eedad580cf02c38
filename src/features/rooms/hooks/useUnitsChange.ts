import { updateRow } from '@/shared/domain/changes';
import { useCommit, useHomeReader } from '@/shared/sync';

import { buildHomeRecalculation } from '../application/buildRecalculation';
import type { HomeUnits } from '../domain/measurements';
import { useCalculatedItems } from './useCalculatedItems';

/**
 * Returns a function that sets the active home's units and converts its calculated quantities in the same
 * mutation. Manual and ordered quantities keep their own unit, so they stay true.
 */
export function useUnitsChange(homeId: string): (units: HomeUnits) => Promise<boolean> {
  const reader = useHomeReader();
  const commit = useCommit();
  const { items } = useCalculatedItems();
  return units =>
    commit([updateRow('home', homeId, { units }), ...buildHomeRecalculation(reader, items, units)]);
}
