import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { isInTransit } from '../domain/itemSignal';
import { isImpliedQuantity } from '../domain/quantityUnits';
import { useQuantityFormatter } from './useQuantityFormatter';

/** Returns the quantity, or the category of a single item, then its arrival, paint color or cost. */
export function useItemSummary(item: Item): string {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const formatQuantity = useQuantityFormatter();

  const cost = item.actualCost ?? item.estCost;
  const arrival =
    isInTransit(item) && item.deliveryEstimate
      ? t('row.arrives', { day: format.relativeDay(item.deliveryEstimate) })
      : null;
  const detail = arrival ?? item.paintColor ?? (cost > 0 ? format.money(cost) : null);
  const categoryLabel = item.category === 'other' ? null : t(`category.${item.category}`);
  const subject = isImpliedQuantity(item) ? categoryLabel : formatQuantity(item);
  return [subject, detail].filter(Boolean).join(' · ');
}
