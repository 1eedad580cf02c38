import { useRef } from 'react';

import type { Change } from '@/shared/domain/changes';
import { useServices } from '@/shared/ports';
import { isProjectEditable, useHomes, useSyncEngine, useSyncEvent } from '@/shared/sync';

import { buildHomeRecalculation } from '../application/buildRecalculation';
import { selectCalculatedItems } from '../domain/calculatedItems';

/**
 * Rewrites outdated calculated quantities after each edit and pull of any home. Fields merge one by
 * one, so two devices that edit different dimensions produce a room that neither calculated for.
 */
export function useQuantityRecalculation(): void {
  const engine = useSyncEngine();
  const homes = useHomes();
  const { crashReports } = useServices();
  // A refused change leaves the item outdated, so each result is submitted once per item revision.
  const submittedKeys = useRef(new Set<string>());

  useSyncEvent('homeChanged', ({ homeId, reader }) => {
    const home = homes.find(({ id }) => id === homeId);
    const units = reader.getRow('home', homeId)?.units;
    if (!home || !units) return;

    const { items } = selectCalculatedItems(
      reader.listRows('project'),
      reader.listRows('item'),
      projectId => isProjectEditable(home, projectId),
    );
    const getKey = (change: Change): string =>
      JSON.stringify([change, reader.getRow('item', change.id)?.revision]);
    const changes = buildHomeRecalculation(reader, items, units).filter(
      change => !submittedKeys.current.has(getKey(change)),
    );
    if (changes.length === 0) return;

    changes.forEach(change => submittedKeys.current.add(getKey(change)));
    engine.commit(homeId, changes).catch((error: Error) => crashReports.recordError(error));
  });
}
