import { addDays } from '@/shared/domain/calendarDate';
import { updateRow, type Change } from '@/shared/domain/changes';

import type { DemoContext } from './context';

export const after = ['planning'];

/** Records a check-in of the kitchen's sink, which can still be returned. */
export function buildChanges({ getId, today }: DemoContext): Change[] {
  return [
    updateRow('item', getId('item.sink'), {
      receivedQuantity: 1,
      missingQuantity: 0,
      damagedQuantity: 0,
      returnDeadline: addDays(today, 12),
    }),
  ];
}
