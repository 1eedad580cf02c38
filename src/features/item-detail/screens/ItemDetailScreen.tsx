import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ItemCostSection } from '@/features/budget';
import {
  ItemDetailsSection,
  ItemHeading,
  ItemOrderSection,
  ItemProductSection,
  ItemStatusStepper,
  ItemTip,
  useItemMenuActions,
} from '@/features/checklist';
import { ItemDeliverySection } from '@/features/deliveries';
import { FileAttachments } from '@/features/files';
import { ItemDelayBanner } from '@/features/forecast';
import { TaggedPinsSection } from '@/features/inspiration';
import { RecallAlert, RecallStatusSection } from '@/features/recalls';
import { ItemCalculationSection } from '@/features/rooms';
import { SyncIndicator } from '@/features/sync-status';
import { useRow } from '@/shared/sync';
import { MenuButton, MissingRowScreen, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { NextStepFooter } from '../components/NextStepFooter';

/** The scroll offset, in points, at which the first line of the item's name leaves the screen. */
const HEADING_OFFSET = 44;

export function ItemDetailScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const item = useRow('item', itemId);
  const menuActions = useItemMenuActions(itemId, navigation.goBack);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  if (!item) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={isHeadingVisible ? undefined : item.name}>
        <MenuButton title={item.name} actions={menuActions} />
      </StackHeader>
      <SyncIndicator />
      <ScrollBody onScrollOffsetChange={offset => setIsHeadingVisible(offset < HEADING_OFFSET)}>
        <ItemHeading itemId={itemId} />
        <ItemStatusStepper itemId={itemId} />
        <RecallAlert product={item} />
        <ItemDelayBanner item={item} />
        <ItemTip itemId={itemId} />
        <ItemOrderSection itemId={itemId} />
        <ItemCostSection item={item} />
        <ItemDeliverySection item={item} />
        <ItemDetailsSection itemId={itemId} />
        <ItemCalculationSection itemId={itemId} />
        <ItemProductSection itemId={itemId} />
        <RecallStatusSection product={item} />
        <FileAttachments projectId={item.projectId} itemId={itemId} />
        <TaggedPinsSection itemId={itemId} />
      </ScrollBody>
      <NextStepFooter item={item} />
    </Screen>
  );
}
