import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow, useItemActions } from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useIsProjectEditable } from '@/shared/sync';
import { Button, Text } from '@/shared/ui';

import type { OrderNextEntry } from '../domain/orderNext';

interface OrderNextRowProps {
  entry: OrderNextEntry;
  shouldNameProject: boolean;
}

export function OrderNextRow({ entry, shouldNameProject }: OrderNextRowProps): ReactNode {
  const { t } = useTranslation('forecast');
  const format = useFormatters();
  const { setItemStatus } = useItemActions();
  const { item, project, timing, waitingCost } = entry;
  const isEditable = useIsProjectEditable(project.id);
  const reason = t('orderNext.reason', { count: timing.leadTimeDays, phase: timing.phase.name });

  const describeWaitingCost = (): string => {
    switch (waitingCost.kind) {
      case 'deadline':
        return t('orderNext.cost.deadline', { date: format.date(waitingCost.lastSafeDate) });
      case 'finishDelay':
        return t('orderNext.cost.finishDelay', {
          days: t('dayCount', { count: waitingCost.dayCount }),
        });
      default:
        return t(`orderNext.cost.${waitingCost.kind}`);
    }
  };

  return (
    <View>
      <ItemRow
        item={item}
        timing={timing}
        tone={timing.daysUntilOrderBy < 0 ? 'destructive' : 'warning'}
        subtitle={shouldNameProject ? `${reason} · ${project.name}` : reason}
      />
      <View className="-mt-2 min-h-11 flex-row flex-wrap items-center justify-end pb-1 pl-[66px]">
        <Text
          variant="label"
          color={waitingCost.kind === 'finishDelay' ? 'destructive' : undefined}
          className="min-w-[6rem] flex-1"
        >
          {describeWaitingCost()}
        </Text>
        {isEditable && (
          <Button
            isCompact
            variant="plain"
            label={t('orderNext.markOrdered')}
            accessibilityLabel={t('orderNext.markOrderedLabel', { name: item.name })}
            onPress={() => setItemStatus(item, 'ordered')}
          />
        )}
      </View>
    </View>
  );
}
