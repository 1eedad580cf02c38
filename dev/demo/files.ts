import { addDays } from '@/shared/domain/calendarDate';
import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import type { FileKind } from '@/shared/domain/entities';

import type { DemoContext, OnlineDemoContext } from './context';
import { readMedia, uploadContent } from './media/upload';

export const after = ['planning', 'budget'];

interface DemoFile {
  key: string;
  name: string;
  kind: FileKind;
  /** An offset from today. */
  day: number;
  item?: string;
  isPhoto?: boolean;
}

const FILES: DemoFile[] = [
  { key: 'cabinet-receipt', name: 'Cabinet deposit', kind: 'receipt', day: -30, item: 'cabinets' },
  {
    key: 'receipt',
    name: 'Millbrook receipt',
    kind: 'receipt',
    day: -9,
    item: 'dust-barrier',
    isPhoto: true,
  },
  { key: 'sink-warranty', name: 'Sink warranty', kind: 'warranty', day: -3, item: 'sink' },
  { key: 'range-manual', name: 'Range installation guide', kind: 'manual', day: -5 },
  { key: 'permit', name: 'Building permit', kind: 'permit', day: -16 },
];

export function buildChanges({ getId, today, reader }: DemoContext): Change[] {
  const creations = FILES.map(({ key, name, kind, day, item, isPhoto }) =>
    createRow('fileDoc', getId(`file.${key}`), {
      projectId: getId('project.kitchen'),
      itemId: item ? getId(`item.${item}`) : null,
      kind,
      name,
      mime: isPhoto ? 'image/jpeg' : 'application/pdf',
      isSharedWithContractors: kind === 'permit' || kind === 'manual',
      createdAt: `${addDays(today, day)}T12:00:00Z`,
    }),
  );
  const receiptLinks = FILES.flatMap(({ key, kind, item }) =>
    kind === 'receipt'
      ? reader
          .listRowsBy('expense', 'itemId', getId(`item.${item}`))
          .map(({ id }) => updateRow('expense', id, { receiptFileId: getId(`file.${key}`) }))
      : [],
  );
  return [...creations, ...receiptLinks];
}

export async function seedOnline(context: OnlineDemoContext): Promise<void> {
  await Promise.all(
    FILES.map(({ key, isPhoto }) => {
      const content = readMedia(`${key}.${isPhoto ? 'jpg' : 'pdf'}`);
      return uploadContent(context, 'fileDoc', context.getId(`file.${key}`), content);
    }),
  );
}
