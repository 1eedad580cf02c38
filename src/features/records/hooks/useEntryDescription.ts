import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import type { RecordEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRow } from '@/shared/sync';

import { joinFacts } from '../domain/joinFacts';

/** Undefined without a receipt, and after the receipt's file was deleted. */
export function useReceiptLabel({ receiptFileId }: RecordEntry): string | undefined {
  const { t } = useTranslation('records');
  return useRow('fileDoc', receiptFileId) && t('list.receiptSaved');
}

export function usePurchaseDescription(entry: RecordEntry): string {
  const formatQuantity = useQuantityFormatter();
  const receiptLabel = useReceiptLabel(entry);
  const { quantity, unit, vendor, brand } = entry;
  return joinFacts([
    quantity !== null && quantity !== 1 && formatQuantity({ quantity, unit: unit ?? '' }),
    vendor ?? brand,
    receiptLabel,
  ]);
}

/** The line under the entry's title, without its price. */
export function useEntryDescription(entry: RecordEntry): string {
  const format = useFormatters();
  const purchaseDescription = usePurchaseDescription(entry);
  switch (entry.kind) {
    case 'paint':
      return joinFacts([entry.paintSurface, entry.paintSheen, entry.paintBrand, entry.paintCode]);
    case 'professional':
      return joinFacts([entry.trade, entry.date && format.month(entry.date)]);
    case 'purchase':
      return purchaseDescription;
  }
}
