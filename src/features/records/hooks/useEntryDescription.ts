import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import type { RecordEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Returns a function that gives the line under an entry's title, without its price. */
export function useEntryDescription(): (entry: RecordEntry) => string {
  const { t } = useTranslation('records');
  const format = useFormatters();
  const formatQuantity = useQuantityFormatter();
  return entry => {
    switch (entry.kind) {
      case 'paint':
        return joinFacts([entry.paintSurface, entry.paintSheen, entry.paintBrand, entry.paintCode]);
      case 'professional':
        return joinFacts([entry.trade, entry.date && format.month(entry.date)]);
      case 'purchase': {
        const { quantity, unit } = entry;
        return joinFacts([
          quantity !== null && quantity !== 1 && formatQuantity({ quantity, unit: unit ?? '' }),
          entry.vendor ?? entry.brand,
          entry.receiptFileId && t('list.receiptSaved'),
        ]);
      }
    }
  };
}
