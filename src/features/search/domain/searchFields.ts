import type { FileKind, Item, RecordEntry, Row } from '@/shared/domain/entities';

/** In the order of the result groups. */
export const SEARCH_ENTITIES = [
  'project',
  'room',
  'professional',
  'recordEntry',
  'item',
  'fileDoc',
  'note',
  'task',
  'reminder',
] as const;

export type SearchEntity = (typeof SEARCH_ENTITIES)[number];

/** Words that describe a row without being stored in it, so that "bathroom paint" finds a color. */
export interface SearchVocabulary {
  paint: string;
  warranty: string;
  fileKinds: Record<FileKind, string>;
  getRoomName: (roomId: string) => string | undefined;
}

/** The first field is the row's title. */
export type SearchFields = [string, ...(string | null | undefined)[]];

function listProductFields(
  product: Item | RecordEntry,
  vocabulary: SearchVocabulary,
): SearchFields {
  return [
    product.name,
    product.vendor,
    product.brand,
    product.modelNumber,
    product.serialNumber,
    product.paintColor,
    product.paintBrand,
    product.paintCode,
    product.paintSurface,
    product.paintColor && vocabulary.paint,
    product.warrantyUntil && vocabulary.warranty,
    product.roomId && vocabulary.getRoomName(product.roomId),
  ];
}

export const FIELD_READERS: {
  [Entity in SearchEntity]: (row: Row<Entity>, vocabulary: SearchVocabulary) => SearchFields;
} = {
  project: project => [project.name],
  room: room => [room.name],
  recordEntry: (entry, vocabulary) => {
    const fields = listProductFields(entry, vocabulary);
    fields.push(entry.trade, entry.phone, entry.notes);
    return fields;
  },
  item: (item, vocabulary) => {
    const fields = listProductFields(item, vocabulary);
    fields.push(item.orderNumber, item.trackingNumber);
    return fields;
  },
  professional: ({ name, trade, phone }) => [name, trade, phone],
  fileDoc: (file, vocabulary) => [file.name, vocabulary.fileKinds[file.kind]],
  note: note => [note.body],
  task: task => [task.title],
  reminder: reminder => [reminder.title],
};
