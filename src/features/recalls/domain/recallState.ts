import type { Item, RecordEntry } from '@/shared/domain/entities';

/** A row that the server checks for recalls. */
export type Product = Item | RecordEntry;

export type RecallState =
  'confirmed' | 'possible' | 'dismissed' | 'unidentified' | 'locked' | 'unchecked' | 'notFound';

/** The matches that the user has not dismissed. */
export function listOpenRecallNumbers(product: Product): string[] {
  return product.recallNumbers.filter(number => !product.dismissedRecallNumbers.includes(number));
}

function hasBrandAndModel(product: Product): boolean {
  return Boolean(product.brand && product.modelNumber);
}

export function canBeRecalled(product: Product): boolean {
  return product.isAppliance || hasBrandAndModel(product) || product.recallNumbers.length > 0;
}

function isCheckCurrent(product: Product): boolean {
  return (
    product.recallCheckedBrand === product.brand &&
    product.recallCheckedModel === product.modelNumber
  );
}

/**
 * A known match is reported on any plan. `notFound` requires that the server has checked this
 * exact brand and model number, and that it still checks the home against new data.
 */
export function getRecallState(product: Product, canReceiveRecalls: boolean): RecallState {
  if (listOpenRecallNumbers(product).length > 0) {
    return product.recallStatus === 'confirmed' ? 'confirmed' : 'possible';
  }
  if (!canReceiveRecalls) return 'locked';
  if (!hasBrandAndModel(product)) return 'unidentified';
  if (!isCheckCurrent(product)) return 'unchecked';
  return product.recallNumbers.length > 0 ? 'dismissed' : 'notFound';
}
