import Check from 'lucide-react-native/icons/check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemActions } from '@/features/checklist';
import { CheckInButton } from '@/features/deliveries';
import type { Item } from '@/shared/domain/entities';
import { useIsProjectEditable } from '@/shared/sync';
import { Button, Footer } from '@/shared/ui';

/** Offers the action that moves `item` to its next status. */
export function NextStepFooter({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('itemDetail');
  const { setItemStatus } = useItemActions();
  const isEditable = useIsProjectEditable(item.projectId);
  if (!isEditable || item.status === 'installed') return null;

  return (
    <Footer>
      {item.status === 'to_order' && (
        <Button
          icon={ShoppingCart}
          label={t('markOrdered')}
          onPress={() => setItemStatus(item, 'ordered')}
        />
      )}
      <CheckInButton item={item} />
      {item.status === 'delivered' && (
        <Button
          icon={Check}
          label={t('markInstalled')}
          onPress={() => setItemStatus(item, 'installed')}
        />
      )}
    </Footer>
  );
}
