import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isInTransit } from '@/features/checklist';
import type { Item } from '@/shared/domain/entities';
import { useIsProjectEditable } from '@/shared/sync';
import { Button } from '@/shared/ui';

/** Renders nothing unless `item` is in transit and its project is editable. */
export function CheckInButton({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const isEditable = useIsProjectEditable(item.projectId);
  if (!isEditable || !isInTransit(item)) return null;

  return (
    <Button
      icon={PackageCheck}
      label={t('checkIn.title')}
      onPress={() => navigation.navigate('DeliveryCheckIn', { itemId: item.id })}
    />
  );
}
