import { StackActions, useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRow } from '@/shared/sync';
import { Banner, CardList, ListRow, Section } from '@/shared/ui';

import { calculateItemQuantity } from '../domain/itemQuantity';
import { computeShortfall, getQuantitySource, hasCalculator } from '../domain/linkedItems';
import { useCalculationText } from '../hooks/useCalculationText';

/** Shows how an item's room gives its quantity. Renders nothing without a calculator and a room. */
export function ItemCalculationSection({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const { units } = useFormatters();
  const { describeQuantity, describeSteps } = useCalculationText();
  const item = useRow('item', itemId);
  const room = useRow('room', item?.roomId);
  const project = useRow('project', item?.projectId);
  if (!item || !room || !project || !hasCalculator(item) || !isProjectOpen(project)) {
    return null;
  }

  const result = calculateItemQuantity(room, item, units);
  const shortfall = computeShortfall(room, item);
  const source = getQuantitySource(item);
  return (
    <Section title={t('item.title')} caption={t(`item.source.${source}`)}>
      {shortfall && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('linked.short', { quantity: describeQuantity(shortfall) })}
          message={t(`item.shortfall.${source}`, {
            quantity: describeQuantity(item),
          })}
        />
      )}
      <CardList>
        <ListRow
          icon={Calculator}
          tone="info"
          title={
            result
              ? t('item.needs', { room: room.name, quantity: describeQuantity(result) })
              : t('item.measure', { room: room.name })
          }
          subtitle={
            result ? describeSteps(room, item).join('\n') : t(`missing.${item.calcSurface}`)
          }
          onPress={() =>
            navigation.dispatch(StackActions.push('RoomDetail', { roomId: room.id, itemId }))
          }
        />
      </CardList>
    </Section>
  );
}
