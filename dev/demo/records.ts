import { buildProjectEntries } from '@/features/records';
import { addDays, toCalendarDate } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';
import type { CreateFields } from '@/shared/domain/entities';
import { toMilliunits } from '@/shared/domain/money';

import type { DemoContext } from './context';

export const after = ['planning', 'budget', 'files'];

/** What the home had before its projects. The water heater is a model from a real recall. */
function listEarlierEntries({
  today,
  getId,
}: DemoContext): Record<string, CreateFields<'recordEntry'>> {
  const livingRoomPaint = {
    kind: 'paint',
    category: 'paint',
    roomId: getId('room.living'),
    date: addDays(today, -700),
    paintBrand: 'Fieldstone Paints',
  } as const;
  return {
    'living-walls': {
      ...livingRoomPaint,
      name: 'Warm Clay',
      paintColor: 'Warm Clay',
      paintCode: 'FS 2731',
      paintSheen: 'Eggshell',
      paintSurface: 'Walls',
      paintSwatch: '#D8B9A0',
    },
    'living-trim': {
      ...livingRoomPaint,
      name: 'Chalk',
      paintColor: 'Chalk',
      paintCode: 'FS 1003',
      paintSheen: 'Gloss',
      paintSurface: 'Trim',
      paintSwatch: '#F7F5F0',
    },
    'living-floor': {
      kind: 'purchase',
      category: 'flooring',
      name: 'Maple floor',
      roomId: getId('room.living'),
      date: addDays(today, -720),
      price: toMilliunits(2860),
      vendor: 'Millbrook Building Supply',
      warrantyUntil: addDays(today, 8400),
    },
    'water-heater': {
      kind: 'purchase',
      category: 'plumbing',
      name: 'Tankless water heater',
      isAppliance: true,
      brand: 'Navien',
      modelNumber: 'NPE-180A',
      serialNumber: '7412A1890',
      date: addDays(today, -2900),
      price: toMilliunits(1450),
      notes: 'The shutoff valve is behind the left panel.',
    },
    roofer: {
      kind: 'professional',
      name: 'Summit Roofing',
      trade: 'Roofer',
      phone: '(555) 010-0188',
      date: addDays(today, -1100),
      price: toMilliunits(9800),
    },
  };
}

/** Records the finished bathroom. Each earlier entry has the id `getId('record.<key>')`. */
export function buildChanges(context: DemoContext): Change[] {
  const { reader, getId } = context;
  const bathroom = reader.getRow('project', getId('project.bathroom'));
  if (!bathroom?.completedAt) {
    throw new Error('The records demo part requires a completed "project.bathroom"');
  }
  return [
    ...buildProjectEntries(reader, bathroom, toCalendarDate(bathroom.completedAt)),
    ...Object.entries(listEarlierEntries(context)).map(([key, fields]) =>
      createRow('recordEntry', getId(`record.${key}`), fields),
    ),
  ];
}
