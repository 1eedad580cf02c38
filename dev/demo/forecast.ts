import { findPhase, readSchedule } from '@/features/schedule';
import { addDays } from '@/shared/domain/calendarDate';
import { updateRow, type Change } from '@/shared/domain/changes';

import type { DemoContext } from './context';

const CABINET_DELAY_DAYS = 4;

export const after = ['planning'];

/** Makes the kitchen's cabinets arrive after their phase should start. */
export function buildChanges({ getId, reader }: DemoContext): Change[] {
  const project = reader.getRow('project', getId('project.kitchen'));
  const phase =
    project && findPhase(readSchedule(reader, project), getId('phase.kitchen.cabinets'));
  if (!phase) {
    throw new Error('The demo home has no phase with the key "phase.kitchen.cabinets"');
  }
  const deliveryEstimate = addDays(phase.startDate, CABINET_DELAY_DAYS);
  return [updateRow('item', getId('item.cabinets'), { deliveryEstimate })];
}
