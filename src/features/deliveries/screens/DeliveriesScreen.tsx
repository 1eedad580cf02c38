import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { DeliveriesIllustration } from '../components/DeliveriesIllustration';
import { DeliveryRow } from '../components/DeliveryRow';
import { useDeliveries } from '../hooks/useDeliveries';

export function DeliveriesScreen(): ReactNode {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const deliveries = useDeliveries();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      {deliveries.length > 0 ? (
        <GroupedList
          entries={deliveries}
          getKey={delivery => delivery.item.id}
          getGroupTitle={delivery => t(`group.${delivery.group}`)}
          renderEntry={delivery => <DeliveryRow delivery={delivery} />}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<DeliveriesIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('OrderNext') }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
