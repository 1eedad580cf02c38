import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow, useItemActions } from '@/features/checklist';
import { useIsProjectEditable } from '@/shared/sync';
import { Button, Text, useTextMinWidth } from '@/shared/ui';

import type { OrderNextEntry } from '../domain/orderNext';
import { useOrderNextText } from '../hooks/useOrderNextText';

interface OrderNextRowProps {
  entry: OrderNextEntry;
  shouldNameProject: boolean;
}

export function OrderNextRow({ entry, shouldNameProject }: OrderNextRowProps): ReactNode {
  const { t } = useTranslation('forecast');
  const { describeReason, describeWaitingCost } = useOrderNextText(shouldNameProject);
  const costTextStyle = useTextMinWidth(96);
  const { setItemStatus } = useItemActions();
  const { item, project, timing, waitingCost } = entry;
  const isEditable = useIsProjectEditable(project.id);

  return (
    <View>
      <ItemRow
        item={item}
        timing={timing}
        tone={timing.daysUntilOrderBy < 0 ? 'destructive' : 'warning'}
        subtitle={describeReason(entry)}
      />
      <View className="-mt-2 min-h-11 flex-row flex-wrap items-center justify-end pb-1 pl-[66px]">
        <Text
          variant="label"
          color={waitingCost.kind === 'finishDelay' ? 'destructive' : undefined}
          className="flex-1"
          style={costTextStyle}
        >
          {describeWaitingCost(entry)}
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
