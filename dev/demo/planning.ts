import { type Change, createRow } from '@/shared/domain/changes';

import type { DemoContext } from './context';
import bathroom from './planning/bathroom.json';
import { buildDemoProject, type DemoProject } from './planning/demoProject';
import kitchen from './planning/kitchen.json';

const ROOMS = {
  kitchen: { name: 'Kitchen', lengthFt: 12, widthFt: 10, heightFt: 8, openingsSqFt: 40 },
  bathroom: { name: 'Main bath', lengthFt: 9, widthFt: 6, heightFt: 8, openingsSqFt: 26 },
  living: { name: 'Living room', lengthFt: 18.5, widthFt: 14, heightFt: 9, openingsSqFt: 96 },
  pantry: { name: 'Pantry' },
};

/**
 * Creates the rooms, a kitchen in mid-renovation and a finished bathroom. Other parts refer to
 * them with `getId`: `room.<key>`, `project.<key>`, `phase.<project key>.<key>` and `item.<key>`.
 */
export function buildChanges(context: DemoContext): Change[] {
  return [
    ...Object.entries(ROOMS).map(([key, room]) =>
      createRow('room', context.getId(`room.${key}`), room),
    ),
    ...buildDemoProject(context, bathroom as DemoProject),
    ...buildDemoProject(context, kitchen as DemoProject),
  ];
}
