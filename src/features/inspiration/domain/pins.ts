import { sortNewestFirst } from '@/features/files';
import { clamp } from '@/shared/domain/decimal';
import type { Board, InspirationPin } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

const MIN_TILE_ASPECT_RATIO = 0.6;
const MAX_TILE_ASPECT_RATIO = 1.5;

/** Selects the pins that match every given id. */
export type PinScope = {
  boardId?: string;
  roomId?: string;
  itemId?: string;
};

export interface BoardWithPins {
  board: Board;
  pins: InspirationPin[];
}

/** Newest first, without a pin that another device added to a board as it was deleted. */
export function listPins(
  reader: HomeReader,
  { boardId, roomId, itemId }: PinScope,
): InspirationPin[] {
  const pins = boardId
    ? reader.listRowsBy('inspirationPin', 'boardId', boardId)
    : reader.listRows('inspirationPin');
  return sortNewestFirst(
    pins.filter(
      pin =>
        (!roomId || pin.roomIds.includes(roomId)) &&
        (!itemId || pin.itemIds.includes(itemId)) &&
        reader.getRow('board', pin.boardId) !== undefined,
    ),
  );
}

/** Sorted by name, so that a board keeps its position as pins are added. */
export function listBoards(reader: HomeReader): BoardWithPins[] {
  return [...reader.listRows('board')]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(board => ({ board, pins: listPins(reader, { boardId: board.id }) }));
}

function hasImage(pin: InspirationPin): boolean {
  return pin.kind === 'photo' || pin.imageUrl !== null;
}

/** The first `count` of `pins`, preferring those that have a picture. */
export function selectCoverPins(pins: readonly InspirationPin[], count: number): InspirationPin[] {
  return [...pins.filter(hasImage), ...pins.filter(pin => !hasImage(pin))].slice(0, count);
}

/** A tile crops a panorama or a long screenshot. */
export function getTileAspectRatio(pin: InspirationPin): number {
  return clamp(pin.aspectRatio, MIN_TILE_ASPECT_RATIO, MAX_TILE_ASPECT_RATIO);
}
