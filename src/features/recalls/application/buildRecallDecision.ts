import { updateRow, type Change } from '@/shared/domain/changes';

import { isRecordEntry } from '../domain/products';
import type { Product } from '../domain/recallState';

type DecisionFields = Partial<Pick<Product, 'recallStatus' | 'dismissedRecallNumbers'>>;

function updateProduct(product: Product, fields: DecisionFields): Change {
  return isRecordEntry(product)
    ? updateRow('recordEntry', product.id, fields)
    : updateRow('item', product.id, fields);
}

export function buildRecallConfirmation(rows: readonly Product[]): Change[] {
  return rows.map(row => updateProduct(row, { recallStatus: 'confirmed' }));
}

/** Dismisses `recallNumbers` only, so that a later recall of the same model is still reported. */
export function buildRecallDismissal(
  rows: readonly Product[],
  recallNumbers: readonly string[],
): Change[] {
  return rows.map(row =>
    updateProduct(row, {
      recallStatus: 'none',
      dismissedRecallNumbers: [...new Set([...row.dismissedRecallNumbers, ...recallNumbers])],
    }),
  );
}

export function buildRecallReset(rows: readonly Product[]): Change[] {
  return rows.map(row =>
    updateProduct(row, { recallStatus: 'possible', dismissedRecallNumbers: [] }),
  );
}
