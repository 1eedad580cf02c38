import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/shared/sync';
import { MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { CheckInForm } from '../components/CheckInForm';

export function DeliveryCheckInScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactNode {
  const { t } = useTranslation('deliveries');
  const item = useRow('item', route.params.itemId);
  if (!item) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('checkIn.title')} />
      <CheckInForm item={item} />
    </Screen>
  );
}
