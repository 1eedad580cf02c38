import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Section } from '@/shared/ui';

import { useDeliveries } from '../hooks/useDeliveries';
import { DeliveryRow } from './DeliveryRow';

const MAX_ROW_COUNT = 3;

/** Shows the next arrivals, then return deadlines. Renders nothing when there are neither. */
export function DeliveriesSection(): ReactNode {
  const { t } = useTranslation(['deliveries', 'common']);
  const navigation = useNavigation();
  const deliveries = useDeliveries();
  if (deliveries.length === 0) return null;

  return (
    <Section
      title={t('title')}
      action={{
        label: t('common:seeAll'),
        accessibilityLabel: t('seeAllLabel'),
        onPress: () => navigation.navigate('Deliveries'),
      }}
    >
      <CardList>
        {deliveries.slice(0, MAX_ROW_COUNT).map(delivery => (
          <DeliveryRow key={delivery.item.id} delivery={delivery} />
        ))}
      </CardList>
    </Section>
  );
}
