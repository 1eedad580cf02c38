import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import { useOrderTimingLookup } from '@/features/schedule';
import type { Change } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRowsBy } from '@/shared/sync';

import { buildReplacement } from '../application/buildCheckInChanges';
import { computeShortfall, type DeliveryCounts } from '../domain/checkIn';

export interface ReplacementOffer {
  readonly title: string;
  /** Says when the replacement must be ordered. */
  readonly message: string;
  buildChange(): Change;
}

/** Returns null when `counts` leave nothing to replace. */
export function useReplacementOffer(item: Item, counts: DeliveryCounts): ReplacementOffer | null {
  const { t } = useTranslation('deliveries');
  const format = useFormatters();
  const formatQuantity = useQuantityFormatter();
  const timing = useOrderTimingLookup(item.projectId)(item);
  const replacements = useRowsBy('item', 'replacesItemId', item.id);
  const quantity = computeShortfall(item.quantity, counts, replacements);
  if (quantity === 0) return null;

  return {
    title: t('replacement.title', { quantity: formatQuantity({ quantity, unit: item.unit }) }),
    message: timing
      ? t(timing.daysUntilOrderBy < 0 ? 'replacement.orderNow' : 'replacement.orderBy', {
          date: format.date(timing.orderByDate),
          phase: timing.phase.name,
        })
      : t('replacement.noPhase'),
    buildChange: () => buildReplacement(item, t('replacement.name', { name: item.name }), quantity),
  };
}
