import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { findCountableUnit } from '../domain/quantityUnits';

const QUANTITY_DECIMAL_COUNT = 3;

export type QuantityFormatter = (item: Pick<Item, 'quantity' | 'unit'>) => string;

/** Formats as "14 pieces", "7 boxes" or "11.15 m²". A zero quantity is one not yet known. */
export function useQuantityFormatter(): QuantityFormatter {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  return ({ quantity, unit }) => {
    if (quantity === 0) {
      return t('quantity.unknown');
    }
    const value = format.number(quantity, QUANTITY_DECIMAL_COUNT);
    const countableUnit = findCountableUnit(unit);
    return countableUnit
      ? t(`quantity.${countableUnit}`, { count: quantity, value })
      : `${value} ${unit}`.trim();
  };
}
