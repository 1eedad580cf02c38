import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRow } from '@/shared/sync';
import { IconButton, NameSheet, Text, useDisclosure } from '@/shared/ui';

import { isImpliedQuantity } from '../../domain/quantityUnits';
import { type ItemSectionProps, useItemEditor } from '../../hooks/useItemEditor';
import { useQuantityFormatter } from '../../hooks/useQuantityFormatter';

export function ItemHeading({ itemId }: ItemSectionProps): ReactNode {
  const { t } = useTranslation('checklist');
  const editor = useItemEditor(itemId);
  const room = useRow('room', editor?.item.roomId);
  const formatQuantity = useQuantityFormatter();
  const renameSheet = useDisclosure();
  if (!editor) {
    return null;
  }
  const { item, isReadOnly, updateItem } = editor;
  const quantity = isImpliedQuantity(item) ? null : formatQuantity(item);
  const facts = [room?.name, t(`category.${item.category}`), quantity];

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <Text variant="title" role="heading">
          {item.name}
        </Text>
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      {!isReadOnly && (
        <View className="-mr-2.5">
          <IconButton icon={Pencil} label={t('renameItem')} onPress={renameSheet.open} />
        </View>
      )}
      {renameSheet.isOpen && (
        <NameSheet
          title={t('renameItem')}
          initialValue={item.name}
          onSave={name => updateItem({ name })}
          onClose={renameSheet.close}
        />
      )}
    </View>
  );
}
