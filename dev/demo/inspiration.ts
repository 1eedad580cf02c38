import { addDays } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';

import type { DemoContext, OnlineDemoContext } from './context';
import { INTERIOR_DRAWINGS } from './media/drawings/interiors';
import { MATERIAL_DRAWINGS } from './media/drawings/materials';
import { DRAWING_WIDTH } from './media/drawings/svg';
import { readMedia, uploadContent } from './media/upload';

export const after = ['planning'];

interface DemoPin {
  /** For a photo, the name of its drawing. */
  key: string;
  title?: string;
  url?: string;
  room?: string;
  item?: string;
}

const DRAWINGS = { ...INTERIOR_DRAWINGS, ...MATERIAL_DRAWINGS };

/** Each board's pins, newest first. */
const PINS_BY_BOARD: Record<string, DemoPin[]> = {
  'Kitchen ideas': [
    { key: 'sage-kitchen', title: 'Sage and brass', room: 'kitchen', item: 'cabinets' },
    { key: 'zellige', title: 'Green zellige', room: 'kitchen', item: 'backsplash' },
    { key: 'pendants', title: 'Dome pendants over the island', room: 'kitchen', item: 'pendants' },
    { key: 'navy-doors', title: 'Long pulls on navy', room: 'kitchen', item: 'cabinets' },
    { key: 'shelves', title: 'Open oak shelves', room: 'pantry' },
    { key: 'marble', title: 'Warm veining', room: 'kitchen', item: 'countertop' },
    {
      key: 'faucet',
      title: 'Pull-down faucet, brushed brass',
      url: 'https://shop.example.com/pull-down-faucet',
      room: 'kitchen',
    },
  ],
  Floors: [
    { key: 'herringbone', title: 'White oak herringbone', room: 'kitchen', item: 'flooring' },
    { key: 'terracotta', title: 'Terracotta hexagons', room: 'pantry' },
    { key: 'terrazzo' },
  ],
  'Paint colors': [
    { key: 'arch', title: 'A clay arch for the hall', room: 'living' },
    { key: 'paint-cards' },
    { key: 'brush-strokes', title: 'Samples in morning light', item: 'wall-paint' },
  ],
  'Main bath': [
    { key: 'vanity', title: 'Fluted oak vanity', room: 'bathroom', item: 'vanity' },
    { key: 'scallops', title: 'Scallop tile', room: 'bathroom' },
    { key: 'blush-tile', room: 'bathroom' },
  ],
};

export function buildChanges({ getId, today }: DemoContext): Change[] {
  return Object.entries(PINS_BY_BOARD).flatMap(([name, pins]) => [
    createRow('board', getId(`board.${name}`), { name }),
    ...pins.map(({ key, title, url, room, item }, index) =>
      createRow('inspirationPin', getId(`pin.${key}`), {
        boardId: getId(`board.${name}`),
        kind: url ? 'url' : 'photo',
        title: title ?? null,
        url: url ?? null,
        aspectRatio: DRAWING_WIDTH / (DRAWINGS[key]?.height ?? DRAWING_WIDTH),
        roomIds: room ? [getId(`room.${room}`)] : [],
        itemIds: item ? [getId(`item.${item}`)] : [],
        createdAt: `${addDays(today, -2 - index)}T12:00:00Z`,
      }),
    ),
  ]);
}

export async function seedOnline(context: OnlineDemoContext): Promise<void> {
  if (!context.hasPinPhotos) return;
  const photos = Object.values(PINS_BY_BOARD).flatMap(pins => pins.filter(pin => !pin.url));
  await Promise.all(
    photos.map(({ key }) =>
      uploadContent(
        context,
        'inspirationPin',
        context.getId(`pin.${key}`),
        readMedia(`${key}.jpg`),
      ),
    ),
  );
}
