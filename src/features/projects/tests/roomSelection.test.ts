import { buildRow } from '../../../../dev/testing/rows';
import { selectRoomByName, suggestRooms, toggleRoom } from '../domain/roomSelection';

const BATH = buildRow('room', { name: 'Main bath' });
const PANTRY = buildRow('room', { name: 'Pantry' });
const SUGGESTION = { keyword: 'bath', name: 'Bathroom' };

describe('suggestRooms', () => {
  it('suggests the stored room whose name contains the keyword', () => {
    expect(suggestRooms('bathroom', [PANTRY, BATH], SUGGESTION)).toEqual([BATH]);
  });

  it('drafts a room when none fits', () => {
    expect(suggestRooms('bathroom', [PANTRY], SUGGESTION)).toMatchObject([
      { name: 'Bathroom', isNew: true },
    ]);
  });

  it('suggests every room for the multi-room template', () => {
    expect(suggestRooms('multiroom', [PANTRY, BATH], SUGGESTION)).toEqual([PANTRY, BATH]);
  });
});

describe('selectRoomByName', () => {
  it('selects a stored room instead of duplicating it', () => {
    expect(selectRoomByName([], [PANTRY], 'pantry')).toEqual([PANTRY]);
  });

  it('does not select a room twice', () => {
    expect(selectRoomByName([PANTRY], [PANTRY], 'Pantry')).toEqual([PANTRY]);
  });
});

it('deselects a selected room on toggle', () => {
  expect(toggleRoom([PANTRY, BATH], PANTRY)).toEqual([BATH]);
});
