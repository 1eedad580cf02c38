import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isImpliedQuantity,
  isInTransit,
  ItemRow,
  useQuantityFormatter,
} from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useIsProjectEditable } from '@/shared/sync';
import { IconButton, type Tone } from '@/shared/ui';

import type { Delivery, DeliveryGroup } from '../domain/deliveries';

const GROUP_APPEARANCE = {
  overdue: { tone: 'destructive', dateKey: 'row.overdue' },
  today: { tone: 'success', dateKey: 'row.arrives' },
  week: { tone: 'info', dateKey: 'row.arrives' },
  later: { tone: 'neutral', dateKey: 'row.arrives' },
  undated: { tone: 'neutral', dateKey: 'row.arrives' },
  returns: { tone: 'warning', dateKey: 'row.returnBy' },
} as const satisfies Record<DeliveryGroup, { tone: Tone; dateKey: string }>;

export function DeliveryRow({
  delivery: { item, group, date },
}: {
  delivery: Delivery;
}): ReactNode {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const format = useFormatters();
  const formatQuantity = useQuantityFormatter();
  const canCheckIn = useIsProjectEditable(item.projectId) && isInTransit(item);
  const { tone, dateKey } = GROUP_APPEARANCE[group];
  const dateText = date && t(dateKey, { date: format.relativeDay(date) });
  const quantityText = dateText && isImpliedQuantity(item) ? null : formatQuantity(item);

  return (
    <ItemRow
      item={item}
      tone={tone}
      subtitle={[dateText, quantityText].filter(Boolean).join(' · ')}
      trailing={null}
      trailingControl={
        canCheckIn && (
          <IconButton
            icon={PackageCheck}
            color="primary"
            label={t('row.checkIn', { name: item.name })}
            onPress={() => navigation.navigate('DeliveryCheckIn', { itemId: item.id })}
          />
        )
      }
    />
  );
}
