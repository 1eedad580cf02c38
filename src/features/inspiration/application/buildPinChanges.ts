import { buildItemCreation, type NewItemFields } from '@/features/checklist';
import { deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import type { InspirationPin } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import type { WebPageMetadata } from '@/shared/ports';

import { getSiteName, MAX_URL_LENGTH } from '../domain/productUrl';

export type PinFormValues = Pick<InspirationPin, 'boardId' | 'roomIds' | 'itemIds'> & {
  title: string;
};

/** Writes only the changed fields, so that a concurrent edit of another field survives. */
export function buildPinEdit(pin: InspirationPin, values: PinFormValues): Change[] {
  const fields = { ...values, title: values.title.trim() || null };
  const changedEntries = Object.entries(fields).filter(
    ([field, value]) => JSON.stringify(pin[field as keyof PinFormValues]) !== JSON.stringify(value),
  );
  return [updateRow('inspirationPin', pin.id, Object.fromEntries(changedEntries))];
}

export function buildBoardDeletion(reader: HomeReader, boardId: string): Change[] {
  const pins = reader.listRowsBy('inspirationPin', 'boardId', boardId);
  return [...pins.map(pin => deleteRow('inspirationPin', pin.id)), deleteRow('board', boardId)];
}

/** Fills in only what `pin` lacks, so that a title that the user typed stays. */
export function buildMetadataChanges(pin: InspirationPin, metadata: WebPageMetadata): Change[] {
  const title = pin.title === null ? metadata.title : null;
  const isImageUrlValid = (metadata.imageUrl?.length ?? 0) <= MAX_URL_LENGTH;
  const imageUrl = pin.imageUrl === null && isImageUrlValid ? metadata.imageUrl : null;
  if (title === null && imageUrl === null) return [];
  return [
    updateRow('inspirationPin', pin.id, {
      title: title ?? undefined,
      imageUrl: imageUrl ?? undefined,
    }),
  ];
}

/** Creates an item with the pin's link and room, and tags the pin with it. */
export function buildItemFromPin(
  reader: HomeReader,
  pin: InspirationPin,
  itemId: string,
  fields: NewItemFields,
): Change[] {
  const projectRoomIds = reader.getRow('project', fields.projectId)?.roomIds ?? [];
  const roomId = pin.roomIds.find(id => projectRoomIds.includes(id) && reader.getRow('room', id));
  return [
    buildItemCreation(itemId, {
      roomId: roomId ?? null,
      productUrl: pin.url,
      vendor: pin.url && getSiteName(pin.url).slice(0, MAX_NAME_LENGTH),
      ...fields,
    }),
    updateRow('inspirationPin', pin.id, { itemIds: [...pin.itemIds, itemId] }),
  ];
}
