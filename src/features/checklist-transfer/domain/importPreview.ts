import type { ChecklistCsvRow } from '@/features/checklist';
import type { Item, Phase, Room } from '@/shared/domain/entities';

type NamedRow = Pick<Phase | Room, 'id' | 'name'>;
type ExistingItem = Pick<Item, 'name' | 'roomId' | 'quantity'>;

export interface ImportTarget {
  phases: readonly NamedRow[];
  rooms: readonly NamedRow[];
  items: readonly ExistingItem[];
}

/** A phase or a room that the file names. */
export interface NameReference {
  /** Equal for every spelling of the name. */
  key: string;
  name: string;
  /** The existing row with this name, or null when the user has to resolve it. */
  id: string | null;
}

export interface PreviewRow {
  values: ChecklistCsvRow;
  phase: NameReference | null;
  room: NameReference | null;
  isDuplicate: boolean;
}

export interface ImportPreview {
  rows: PreviewRow[];
  unknownPhases: NameReference[];
  unknownRooms: NameReference[];
}

function toNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(/\s+/g, ' ')
    .replace(/\.$/, '')
    .trim();
}

function createReferenceLookup(
  rows: readonly NamedRow[],
): (name: string | null) => NameReference | null {
  const idsByName = new Map(rows.map(row => [row.name, row.id]));
  const idsByKey = new Map(rows.map(row => [toNameKey(row.name), row.id]));
  return name => {
    if (name === null) {
      return null;
    }
    const key = toNameKey(name);
    return { key, name, id: idsByName.get(name) ?? idsByKey.get(key) ?? null };
  };
}

/** Decides between a row and an item that have the same name. */
function isSameItem(row: ChecklistCsvRow, room: NameReference | null, item: ExistingItem): boolean {
  if (!room || !item.roomId) {
    return true;
  }
  // An earlier import may have resolved an unknown room to any room, so only the quantity can tell.
  return room.id ? room.id === item.roomId : row.quantity === item.quantity;
}

function listUnknown(references: readonly (NameReference | null)[]): NameReference[] {
  const unknownByKey = new Map<string, NameReference>();
  for (const reference of references) {
    if (reference && !reference.id && !unknownByKey.has(reference.key)) {
      unknownByKey.set(reference.key, reference);
    }
  }
  return [...unknownByKey.values()];
}

/** Matches the file's phases, rooms and items to those that `target` already has. */
export function computeImportPreview(
  csvRows: readonly ChecklistCsvRow[],
  target: ImportTarget,
): ImportPreview {
  const findPhase = createReferenceLookup(target.phases);
  const findRoom = createReferenceLookup(target.rooms);
  const itemsByKey = new Map<string, ExistingItem[]>();
  for (const item of target.items) {
    const key = toNameKey(item.name);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }

  const rows = csvRows.map((values): PreviewRow => {
    const room = findRoom(values.room);
    const itemsWithName = itemsByKey.get(toNameKey(values.name)) ?? [];
    return {
      values,
      phase: findPhase(values.phase),
      room,
      isDuplicate: itemsWithName.some(item => isSameItem(values, room, item)),
    };
  });
  return {
    rows,
    unknownPhases: listUnknown(rows.map(row => row.phase)),
    unknownRooms: listUnknown(rows.map(row => row.room)),
  };
}
