import { useState } from 'react';

import type { Item } from '@/shared/domain/entities';

import {
  type CalculatorInputs,
  type CalculatorKind,
  getCalculatorInputs,
  getDefaultCalculatorInputs,
} from '../domain/itemQuantity';

export interface Calculator {
  kind: CalculatorKind;
  inputs: CalculatorInputs;
  /** The item that Apply writes to without asking: the one that opened the screen, or the only one of its kind. */
  targetItem: Item | undefined;
  selectKind: (kind: CalculatorKind) => void;
  editInputs: (inputs: Partial<CalculatorInputs>) => void;
}

function getKind(item: Item | undefined): CalculatorKind {
  return !item || item.calcKind === 'none' ? 'floor_area' : item.calcKind;
}

/** Each calculator starts from a linked item's inputs, and keeps its own edits across tab changes. */
export function useCalculator(linkedItems: readonly Item[], initialItemId?: string): Calculator {
  const [kind, setKind] = useState(() =>
    getKind(linkedItems.find(item => item.id === initialItemId)),
  );
  const [drafts, setDrafts] = useState<Partial<Record<CalculatorKind, CalculatorInputs>>>({});

  const defaultInputs = getDefaultCalculatorInputs(kind);
  const items = linkedItems.filter(item => item.calcKind === kind);
  const targetItem = items.length === 1 ? items[0] : items.find(item => item.id === initialItemId);
  // Among several, the one with the usual surface and coats: wall paint, and not primer.
  const sourceItem =
    targetItem ??
    items.find(
      item =>
        item.calcSurface === defaultInputs.calcSurface &&
        item.coatCount === defaultInputs.coatCount,
    );
  const inputs = drafts[kind] ?? getCalculatorInputs(sourceItem ?? defaultInputs);

  return {
    kind,
    inputs,
    targetItem,
    selectKind: setKind,
    editInputs: editedInputs => setDrafts({ ...drafts, [kind]: { ...inputs, ...editedInputs } }),
  };
}
