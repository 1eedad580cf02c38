import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/shared/ui';

import { useItemActions } from './useItemActions';
import { useItemEditor } from './useItemEditor';

/** Returns no action for a missing or read-only item. `onDeleted` runs once deletion is stored. */
export function useItemMenuActions(itemId: string, onDeleted?: () => void): MenuAction[] {
  const { t } = useTranslation('checklist');
  const editor = useItemEditor(itemId);
  const { deleteItem } = useItemActions();
  if (!editor || editor.isReadOnly) {
    return [];
  }
  const deleteAndNotify = async (): Promise<void> => {
    if (await deleteItem(editor.item)) {
      onDeleted?.();
    }
  };
  return [{ label: t('deleteItem'), icon: Trash, tone: 'destructive', onPress: deleteAndNotify }];
}
