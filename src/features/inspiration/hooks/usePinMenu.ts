import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useContentActions } from '@/features/files';
import { deleteRow } from '@/shared/domain/changes';
import type { InspirationPin } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

import { useCanEditBoards } from './usePins';

export function usePinMenu(pin: InspirationPin): MenuAction[] {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const commit = useCommit();
  const canDelete = useCanEditBoards();
  const { shareContent } = useContentActions(pin);

  const deletePin = (): void => {
    navigation.goBack();
    void commit([deleteRow('inspirationPin', pin.id)], { undoMessage: t('pin.deleted') });
  };

  const actions: MenuAction[] = [];
  if (pin.kind === 'photo') {
    actions.push({ label: t('pin.share'), icon: Share, onPress: shareContent });
  }
  if (canDelete) {
    actions.push({ label: t('pin.delete'), icon: Trash, tone: 'destructive', onPress: deletePin });
  }
  return actions;
}
