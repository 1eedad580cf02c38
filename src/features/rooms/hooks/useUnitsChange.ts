import { updateRow } from '@/shared/domain/changes';
import { useCommit, useHomeReader } from '@/shared/sync';

import { buildRecalculation } from '../application/buildRecalculation';
import type { HomeUnits } from '../domain/measurements';
import { UNMEASURED_ROOM } from '../domain/roomAreas';
import { useCalculatedItems } from './useCalculatedItems';

/**
 * Returns a function that sets the active home's units and converts its calculated quantities in the same
 * mutation. Manual and ordered quantities keep their own unit, so they stay true.
 */
export function useUnitsChange(homeId: string): (units: HomeUnits) => Promise<boolean> {
  const reader = useHomeReader();
  const commit = useCommit();
  const { items } = useCalculatedItems();
  return units => {
    const itemChanges = items.flatMap(item => {
      const room = item.roomId ? reader.getRow('room', item.roomId) : undefined;
      return buildRecalculation(room ?? UNMEASURED_ROOM, [item], units);
    });
    return commit([updateRow('home', homeId, { units }), ...itemChanges]);
  };
}
