import { type Change, createRow, updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import type { CalculatorInputs, ItemQuantity } from '../domain/itemQuantity';
import { getQuantitySource } from '../domain/linkedItems';

export interface Calculation {
  roomId: string;
  inputs: CalculatorInputs;
  result: ItemQuantity;
}

const CATEGORY_BY_KIND: Record<Item['calcKind'], Item['category']> = {
  none: 'other',
  floor_area: 'flooring',
  tile: 'tile',
  flooring: 'flooring',
  paint: 'paint',
};

/** An ordered item takes the inputs but keeps the quantity that was bought. */
export function buildCalculatorUpdate(
  item: Item,
  { roomId, inputs, result }: Calculation,
): Change[] {
  const quantityFields =
    getQuantitySource(item) === 'ordered' ? {} : { ...result, isQuantityManual: false };
  return [updateRow('item', item.id, { roomId, ...inputs, ...quantityFields })];
}

/** The new item joins the phase of the project's other items in its category, if there are any. */
export function buildCalculatedItemCreation(
  reader: HomeReader,
  { id, projectId, name }: Pick<Item, 'id' | 'projectId' | 'name'>,
  { roomId, inputs, result }: Calculation,
): Change[] {
  const category = CATEGORY_BY_KIND[inputs.calcKind];
  const sibling = reader
    .listRowsBy('item', 'projectId', projectId)
    .find(
      item => item.category === category && item.phaseId && reader.getRow('phase', item.phaseId),
    );
  const phaseId = sibling?.phaseId ?? null;
  return [
    createRow('item', id, {
      projectId,
      phaseId,
      roomId,
      name,
      category,
      ...inputs,
      ...result,
      isQuantityManual: false,
    }),
  ];
}
