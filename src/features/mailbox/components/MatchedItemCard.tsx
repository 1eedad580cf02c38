import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRow } from '@/shared/sync';
import { CardList, ListRow } from '@/shared/ui';

import type { MailMessage, MatchedItem } from '../domain/mailMessage';
import { FieldRow } from './FieldRow';
import { getMessageAppearance } from './messageAppearance';

interface MatchedItemCardProps {
  message: MailMessage;
  item: MatchedItem;
}

export function MatchedItemCard({ message, item }: MatchedItemCardProps): ReactNode {
  const navigation = useNavigation();
  const isInActiveHome = useRow('item', item.id) !== undefined;
  const openItem = (): void => navigation.navigate('ItemDetail', { itemId: item.id });
  return (
    <CardList>
      <ListRow
        {...getMessageAppearance(message)}
        title={item.name}
        subtitle={item.projectName}
        onPress={isInActiveHome ? openItem : undefined}
      />
      {item.changes.map(change => (
        <FieldRow key={change.field} {...change} />
      ))}
    </CardList>
  );
}
