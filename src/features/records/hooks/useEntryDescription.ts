import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import type { RecordEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { joinFacts } from '../domain/joinFacts';

type EntryDescriber = (entry: RecordEntry) => string;

export function usePurchaseDescription(): EntryDescriber {
  const { t } = useTranslation('records');
  const formatQuantity = useQuantityFormatter();
  return ({ quantity, unit, vendor, brand, receiptFileId }) =>
    joinFacts([
      quantity !== null && quantity !== 1 && formatQuantity({ quantity, unit: unit ?? '' }),
      vendor ?? brand,
      receiptFileId && t('list.receiptSaved'),
    ]);
}

/** Returns a function that gives the line under an entry's title, without its price. */
export function useEntryDescription(): EntryDescriber {
  const format = useFormatters();
  const describePurchase = usePurchaseDescription();
  return entry => {
    switch (entry.kind) {
      case 'paint':
        return joinFacts([entry.paintSurface, entry.paintSheen, entry.paintBrand, entry.paintCode]);
      case 'professional':
        return joinFacts([entry.trade, entry.date && format.month(entry.date)]);
      case 'purchase':
        return describePurchase(entry);
    }
  };
}
