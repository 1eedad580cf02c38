import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import type { SpreadShare } from '../domain/spread';

/** `laborName` names the labor entry that is created when the project has none. */
export function buildSpreadChanges(
  projectId: string,
  shares: readonly SpreadShare[],
  laborName: string,
): Change[] {
  return shares.map(({ entity, id, amount }) => {
    if (id === null) {
      return createRow('laborEntry', createId(), { projectId, name: laborName, estimate: amount });
    }
    return entity === 'item'
      ? updateRow('item', id, { estCost: amount })
      : updateRow('laborEntry', id, { estimate: amount });
  });
}
