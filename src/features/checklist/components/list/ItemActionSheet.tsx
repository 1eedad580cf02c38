import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { ActionSheet, type MenuAction } from '@/shared/ui';

import { ITEM_STATUSES } from '../../domain/itemOptions';
import { useItemActions } from '../../hooks/useItemActions';
import { useItemMenuActions } from '../../hooks/useItemMenuActions';
import { ITEM_STATUS_TONES } from '../itemAppearance';

interface ItemActionSheetProps {
  item: Item;
  onClose: () => void;
}

/** Offers each later status, and deletion. */
export function ItemActionSheet({ item, onClose }: ItemActionSheetProps): ReactNode {
  const { t } = useTranslation('checklist');
  const { setItemStatus } = useItemActions();
  const menuActions = useItemMenuActions(item.id);
  const statusActions = ITEM_STATUSES.slice(ITEM_STATUSES.indexOf(item.status) + 1).map(
    (status): MenuAction => ({
      label: t(`markAs.${status}`),
      icon: CircleCheck,
      tone: ITEM_STATUS_TONES[status],
      onPress: () => setItemStatus(item, status),
    }),
  );
  return (
    <ActionSheet title={item.name} actions={[...statusActions, ...menuActions]} onClose={onClose} />
  );
}
