import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';

import { isInTransit } from '../domain/itemSignal';
import { useQuantityFormatter } from './useQuantityFormatter';

/** Returns the quantity and the most useful other fact: arrival, paint color or cost. */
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
  return [formatQuantity(item), detail].filter(Boolean).join(' · ');
}
