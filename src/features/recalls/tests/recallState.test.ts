import type { Item } from '@/shared/domain/entities';

import { buildRow } from '../../../../dev/testing/rows';
import { getRecallState, type RecallState } from '../domain/recallState';

const CHECKED_ITEM = buildRow('item', {
  brand: 'Acme',
  modelNumber: 'OV100',
  recallCheckedBrand: 'Acme',
  recallCheckedModel: 'OV100',
});

it.each<[Partial<Item>, RecallState]>([
  [{}, 'notFound'],
  [{ recallCheckedBrand: null, recallCheckedModel: null }, 'unchecked'],
  [{ modelNumber: 'OV200' }, 'unchecked'],
  [{ brand: null }, 'unidentified'],
  [{ recallNumbers: ['1'], recallStatus: 'possible' }, 'possible'],
  [{ recallNumbers: ['1'], recallStatus: 'confirmed' }, 'confirmed'],
  [{ recallNumbers: ['1'], dismissedRecallNumbers: ['1'] }, 'dismissed'],
  [{ recallNumbers: ['1', '2'], dismissedRecallNumbers: ['1'] }, 'possible'],
])('a checked item with %j is %s', (fields, expectedState) => {
  expect(getRecallState({ ...CHECKED_ITEM, ...fields }, true)).toBe(expectedState);
});

it('never reports "not found" without the plan', () => {
  expect(getRecallState(CHECKED_ITEM, false)).toBe('locked');
});

it('keeps a known match after a lapse', () => {
  expect(getRecallState({ ...CHECKED_ITEM, recallNumbers: ['1'] }, false)).toBe('possible');
});
