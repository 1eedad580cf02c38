import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Icon, Text, useTextMinWidth } from '@/shared/ui';

import { ITEM_STATUSES } from '../../domain/itemOptions';
import { useItemActions } from '../../hooks/useItemActions';
import { type ItemSectionProps, useItemEditor } from '../../hooks/useItemEditor';

function Connector({ isHidden, isReached }: { isHidden: boolean; isReached: boolean }): ReactNode {
  const colorClass = isReached ? 'bg-primary' : 'bg-border';
  return <View className={clsx('h-0.5 flex-1', isHidden ? 'bg-transparent' : colorClass)} />;
}

export function ItemStatusStepper({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const editor = useItemEditor(itemId);
  const { setItemStatus } = useItemActions();
  const stepMinWidth = useTextMinWidth(52);
  if (!editor) {
    return null;
  }
  const { item, isReadOnly } = editor;
  const currentIndex = ITEM_STATUSES.indexOf(item.status);

  return (
    <Card
      role="radiogroup"
      aria-label={t('statusLabel')}
      className="flex-row flex-wrap px-1 py-1.5"
    >
      {ITEM_STATUSES.map((status, index) => {
        const isCurrent = index === currentIndex;
        const isReached = index <= currentIndex;
        return (
          <Pressable
            key={status}
            role="radio"
            aria-label={t(`status.${status}`)}
            aria-checked={isCurrent}
            disabled={isReadOnly}
            onPress={() => !isCurrent && setItemStatus(item, status)}
            className="flex-1 items-center gap-1.5 py-2 active:opacity-60"
            style={stepMinWidth}
          >
            <View className="w-full flex-row items-center">
              <Connector isHidden={index === 0} isReached={isReached} />
              <View
                className={clsx(
                  'h-7 w-7 items-center justify-center rounded-full border',
                  isReached ? 'border-primary bg-primary' : 'border-border bg-muted',
                )}
              >
                {isReached && <Icon icon={Check} color="primary-foreground" size={15} />}
              </View>
              <Connector
                isHidden={index === ITEM_STATUSES.length - 1}
                isReached={index < currentIndex}
              />
            </View>
            <Text
              variant={isCurrent ? 'labelStrong' : 'label'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="max-w-full"
            >
              {t(`status.${status}`)}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
