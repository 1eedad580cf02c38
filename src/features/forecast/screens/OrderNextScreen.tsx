import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { OrderNextIllustration } from '../components/OrderNextIllustration';
import { OrderNextRow } from '../components/OrderNextRow';
import { getOrderNextGroup, ORDER_NEXT_WINDOW_DAYS } from '../domain/orderNext';
import { useOrderNext } from '../hooks/useOrderNext';

export function OrderNextScreen(): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { entries, hasSeveralProjects } = useOrderNext();

  return (
    <Screen>
      <StackHeader title={t('orderNext.title')} />
      {entries.length > 0 ? (
        <GroupedList
          entries={entries}
          getKey={entry => entry.item.id}
          getGroupTitle={entry => t(`orderNext.group.${getOrderNextGroup(entry.timing)}`)}
          renderEntry={entry => (
            <OrderNextRow entry={entry} shouldNameProject={hasSeveralProjects} />
          )}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<OrderNextIllustration />}
            title={t('orderNext.emptyTitle')}
            message={t('orderNext.emptyMessage', { count: ORDER_NEXT_WINDOW_DAYS })}
            action={{
              label: t('orderNext.seeDeliveries'),
              variant: 'secondary',
              onPress: () => navigation.navigate('Deliveries'),
            }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
