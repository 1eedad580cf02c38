import { updateRow } from '@/shared/domain/changes';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import {
  buildBoardDeletion,
  buildItemFromPin,
  buildMetadataChanges,
  buildPinEdit,
} from '../application/buildPinChanges';
import { listPins, selectCoverPins } from '../domain/pins';

const board = buildRow('board');
const pin = buildRow('inspirationPin', {
  boardId: board.id,
  kind: 'url',
  url: 'https://www.example.com/lamp',
});

test('a room lists only the pins tagged with it', () => {
  const taggedPin = buildRow('inspirationPin', { boardId: board.id, roomIds: ['kitchen'] });
  const reader = createHomeReader({ board: [board], inspirationPin: [pin, taggedPin] });

  expect(listPins(reader, { roomId: 'kitchen' })).toEqual([taggedPin]);
});

test('a pin without its board is hidden', () => {
  expect(listPins(createHomeReader({ inspirationPin: [pin] }), {})).toEqual([]);
});

test('a cover prefers pins with a picture', () => {
  const photo = buildRow('inspirationPin', { kind: 'photo' });

  expect(selectCoverPins([pin, photo], 1)).toEqual([photo]);
});

test('deleting a board deletes its pins', () => {
  const rows = { board: [board], inspirationPin: [pin] };

  const reader = createHomeReader(rows, buildBoardDeletion(createHomeReader(rows), board.id));

  expect(reader.listRows('inspirationPin')).toEqual([]);
});

test('a page supplies its image but keeps the title that the user typed', () => {
  const titledPin = { ...pin, title: 'For the hall' };
  const metadata = { title: 'Lamp', imageUrl: 'https://example.com/lamp.jpg' };

  const reader = createHomeReader(
    { inspirationPin: [titledPin] },
    buildMetadataChanges(titledPin, metadata),
  );

  expect(reader.getRow('inspirationPin', pin.id)).toMatchObject({
    title: 'For the hall',
    imageUrl: metadata.imageUrl,
  });
});

test('an edit writes only the changed fields', () => {
  const values = { title: ' Lamp ', boardId: board.id, roomIds: [], itemIds: [] };

  expect(buildPinEdit(pin, values)).toEqual([
    updateRow('inspirationPin', pin.id, { title: 'Lamp' }),
  ]);
});

describe('an item made from a pin', () => {
  const room = buildRow('room');
  const project = buildRow('project', { roomIds: [room.id] });
  const taggedPin = { ...pin, roomIds: ['another room', room.id] };
  const rows = { room: [room], project: [project], board: [board], inspirationPin: [taggedPin] };
  const fields = { projectId: project.id, name: 'Lamp' };
  const changes = buildItemFromPin(createHomeReader(rows), taggedPin, 'lamp', fields);
  const reader = createHomeReader(rows, changes);

  test('takes the link, the shop and the room that is in its project', () => {
    expect(reader.getRow('item', 'lamp')).toMatchObject({
      productUrl: pin.url,
      vendor: 'example.com',
      roomId: room.id,
    });
  });

  test('shows the pin', () => {
    expect(listPins(reader, { itemId: 'lamp' })).toMatchObject([{ id: pin.id }]);
  });
});
