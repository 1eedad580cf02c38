import type { ReactNode } from 'react';

import { ItemDelayBanner } from '@/features/forecast';
import { useRow } from '@/shared/sync';
import { CardList, ListRow } from '@/shared/ui';

import type { MailMessage, MatchedItem } from '../domain/mailMessage';
import { useOpenItem } from '../hooks/useOpenItem';
import { FieldRow } from './FieldRow';
import { getMessageAppearance } from './messageAppearance';

interface MatchedItemCardProps {
  message: MailMessage;
  item: MatchedItem;
}

export function MatchedItemCard({ message, item }: MatchedItemCardProps): ReactNode {
  const openItem = useOpenItem(item.id);
  // Undefined when the item is in another of the user's homes.
  const itemRow = useRow('item', item.id);

  return (
    <>
      {itemRow && <ItemDelayBanner item={itemRow} />}
      <CardList>
        <ListRow
          {...getMessageAppearance(message)}
          title={item.name}
          subtitle={item.projectName}
          onPress={openItem}
        />
        {item.changes.map(change => (
          <FieldRow key={change.field} {...change} />
        ))}
      </CardList>
    </>
  );
}
