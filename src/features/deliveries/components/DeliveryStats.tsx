import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { StatRow, type Stat } from '@/shared/ui';

import {
  computeMissingQuantity,
  computeUsableQuantity,
  QUANTITY_DECIMALS,
  type DeliveryCounts,
} from '../domain/checkIn';

interface DeliveryStatsProps {
  orderedQuantity: number;
  counts: DeliveryCounts;
}

export function DeliveryStats({ orderedQuantity, counts }: DeliveryStatsProps): ReactNode {
  const { t } = useTranslation('deliveries');
  const format = useFormatters();
  const createStat = (label: string, quantity: number, color: Stat['color']): Stat => ({
    label,
    value: format.number(quantity, QUANTITY_DECIMALS),
    color: quantity > 0 ? color : undefined,
  });
  return (
    <StatRow
      stats={[
        createStat(t('checkIn.usable'), computeUsableQuantity(counts), 'success'),
        createStat(
          t('checkIn.missing'),
          computeMissingQuantity(orderedQuantity, counts),
          'destructive',
        ),
        createStat(t('checkIn.damaged'), counts.damagedQuantity, 'destructive'),
      ]}
    />
  );
}
