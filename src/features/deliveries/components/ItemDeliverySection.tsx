import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/features/checklist';
import { useOrderTimingLookup } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useIsProjectEditable, useRowsBy } from '@/shared/sync';
import { Banner, Button, CardList, ListRow, Section, ValueRow } from '@/shared/ui';

import { useReplacementOffer } from '../hooks/useReplacementOffer';
import { DeliveryStats } from './DeliveryStats';

/** Shows an item's check-in and its replacements, or offers one for an item marked delivered. */
export function ItemDeliverySection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['deliveries', 'common']);
  const navigation = useNavigation();
  const format = useFormatters();
  const commit = useCommit();
  const isEditable = useIsProjectEditable(item.projectId);
  const getOrderTiming = useOrderTimingLookup(item.projectId);
  const replacements = useRowsBy('item', 'replacesItemId', item.id);
  const counts = {
    receivedQuantity: item.receivedQuantity ?? item.quantity,
    damagedQuantity: item.damagedQuantity ?? 0,
  };
  const offer = useReplacementOffer(item, counts);
  const openCheckIn = (): void => navigation.navigate('DeliveryCheckIn', { itemId: item.id });

  if (item.receivedQuantity === null) {
    return item.status === 'delivered' && isEditable ? (
      <CardList>
        <ListRow
          icon={PackageCheck}
          tone="success"
          title={t('item.record')}
          onPress={openCheckIn}
        />
      </CardList>
    ) : null;
  }
  const editAction = {
    label: t('common:edit'),
    accessibilityLabel: t('item.edit'),
    onPress: openCheckIn,
  };
  return (
    <Section title={t('item.title')} action={isEditable ? editAction : undefined}>
      <CardList>
        <DeliveryStats orderedQuantity={item.quantity} counts={counts} />
        {item.returnDeadline !== null && (
          <ValueRow label={t('checkIn.returnDeadline')} value={format.date(item.returnDeadline)} />
        )}
        {replacements.map(replacement => (
          <ItemRow key={replacement.id} item={replacement} timing={getOrderTiming(replacement)} />
        ))}
      </CardList>
      {offer && isEditable && (
        <Banner tone="warning" icon={PackageX} title={offer.title} message={offer.message}>
          <Button
            isCompact
            variant="secondary"
            label={t('replacement.add')}
            onPress={() => commit([offer.buildChange()], { undoMessage: t('replacement.added') })}
          />
        </Banner>
      )}
    </Section>
  );
}
