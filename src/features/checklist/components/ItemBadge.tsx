import Check from 'lucide-react-native/icons/check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderTiming } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge } from '@/shared/ui';

import { getItemSignal } from '../domain/itemSignal';
import { ITEM_STATUS_TONES } from './itemAppearance';

function ItemStatusBadge({ status }: Pick<Item, 'status'>): ReactNode {
  const { t } = useTranslation('checklist');
  return (
    <Badge
      label={t(`status.${status}`)}
      tone={ITEM_STATUS_TONES[status]}
      icon={status === 'installed' ? Check : undefined}
    />
  );
}

interface ItemBadgeProps {
  item: Item;
  timing: OrderTiming | null;
}

/** Shows lateness or the order-by date where `timing` gives one, and otherwise the status. */
export function ItemBadge({ item, timing }: ItemBadgeProps): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const signal = getItemSignal(item, timing);
  switch (signal.kind) {
    case 'orderLate':
      return <Badge tone="destructive" label={t('badge.late', { count: signal.dayCount })} />;
    case 'arrivalLate':
      return (
        <Badge tone="warning" icon={Truck} label={t('badge.late', { count: signal.dayCount })} />
      );
    case 'orderBy':
      return (
        <Badge
          tone={signal.isDueSoon ? 'warning' : 'neutral'}
          label={
            timing?.daysUntilOrderBy === 0
              ? t('badge.orderToday')
              : t('badge.orderBy', { day: format.relativeDay(signal.date) })
          }
        />
      );
    case 'status':
      return <ItemStatusBadge status={item.status} />;
  }
}
