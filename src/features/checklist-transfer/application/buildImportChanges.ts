import { buildItemCreation } from '@/features/checklist';
import { buildRoomCreation } from '@/features/rooms';
import type { Change } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import type { NameReference, PreviewRow } from '../domain/importPreview';

/** The id that the user chose for each unknown name's key; null stands for none. */
export type Resolutions = ReadonlyMap<string, string | null>;

export interface ImportResolutions {
  phases: Resolutions;
  rooms: Resolutions;
}

/** An unknown phase that is not resolved leaves its items without one; such a room is created. */
export function buildImportChanges(
  projectId: string,
  rows: readonly PreviewRow[],
  resolutions: ImportResolutions,
): Change[] {
  const roomChanges: Change[] = [];
  const roomIds = new Map(resolutions.rooms);

  function resolveRoom({ id, key, name }: NameReference): string | null {
    if (!id && !roomIds.has(key)) {
      const roomId = createId();
      roomIds.set(key, roomId);
      roomChanges.push(...buildRoomCreation(roomId, name));
    }
    return id ?? roomIds.get(key) ?? null;
  }

  const itemChanges = rows.map(({ values, phase, room }) => {
    const { name, category, quantity, unit, leadTimeDays, estCost, status } = values;
    return buildItemCreation(createId(), {
      projectId,
      phaseId: phase && (phase.id ?? resolutions.phases.get(phase.key) ?? null),
      roomId: room && resolveRoom(room),
      name,
      category,
      quantity,
      unit,
      leadTimeDays,
      estCost,
      status,
    });
  });
  return [...roomChanges, ...itemChanges];
}
