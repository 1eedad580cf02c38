import { addDays } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';

import type { DemoContext } from './context';

export const after = ['planning'];

const NOTES = [
  {
    key: 'walkthrough',
    ageInDays: 1,
    body: `# Walkthrough with the electrician

The panel has room for **two more circuits**, so no upgrade is needed.

## Decided

- Dedicated circuit for the microwave
- Two outlets on the island, facing the sink
- Under-cabinet lights on their _own_ dimmer

## Still open

1. Pendant height over the island
2. Whether the range hood needs a new duct

> Photograph every wall before the drywall goes up.

[Lighting guide](https://example.com/kitchen-lighting)`,
  },
  {
    key: 'openings',
    ageInDays: 4,
    body: `# Appliance openings

Measured from the studs, before drywall.

| Appliance | Width | Height |
| --- | --- | --- |
| Refrigerator | 36 in | 72 in |
| Range | 30 in | 36 in |
| Dishwasher | 24 in | 34 in |`,
  },
  {
    key: 'access',
    ageInDays: 9,
    body: `Site rules for the crews

- Use the side door, and keep the driveway clear for deliveries
- The water shutoff is behind the furnace`,
  },
];

export function buildChanges({ getId, today }: DemoContext): Change[] {
  return NOTES.map(({ key, ageInDays, body }) =>
    createRow('note', getId(`note.${key}`), {
      projectId: getId('project.kitchen'),
      body,
      updatedAt: `${addDays(today, -ageInDays)}T12:00:00Z`,
    }),
  );
}
