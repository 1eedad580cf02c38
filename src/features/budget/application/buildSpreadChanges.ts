import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import { deriveId } from '@/shared/domain/ids';
import type { Milliunits } from '@/shared/domain/money';

import type { SpreadShare } from '../domain/spread';

/** The id derives from `projectId`, so two offline devices create one entry. */
function buildLaborCreation(projectId: string, name: string, estimate: Milliunits): Change[] {
  const id = deriveId('spreadLabor', projectId);
  return [
    createRow('laborEntry', id, { projectId, name, estimate }),
    // The create has no effect on an entry that was deleted; the update restores that one.
    updateRow('laborEntry', id, { name, estimate, deletedAt: null }),
  ];
}

/** `laborName` names the labor entry that is created when the project has none. */
export function buildSpreadChanges(
  projectId: string,
  shares: readonly SpreadShare[],
  laborName: string,
): Change[] {
  return shares.flatMap(({ entity, id, amount }) => {
    if (id === null) return buildLaborCreation(projectId, laborName, amount);
    return entity === 'item'
      ? updateRow('item', id, { estCost: amount })
      : updateRow('laborEntry', id, { estimate: amount });
  });
}
