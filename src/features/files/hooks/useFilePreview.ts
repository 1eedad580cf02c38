import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteRow } from '@/shared/domain/changes';
import type { FileDoc } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';
import { useDisclosure, type Disclosure, type MenuAction } from '@/shared/ui';

import { useFilePermissions } from './useFilePermissions';

interface FilePreviewModel {
  menuActions: MenuAction[];
  detailsSheet: Disclosure;
}

export function useFilePreview(file: FileDoc): FilePreviewModel {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useNavigation();
  const commit = useCommit();
  const permissions = useFilePermissions(file.projectId);
  const detailsSheet = useDisclosure();

  const deleteFile = (): void => {
    navigation.goBack();
    void commit([deleteRow('fileDoc', file.id)], {
      undoMessage: t('deleted', { name: file.name }),
    });
  };

  const menuActions: MenuAction[] = [];
  if (permissions.canRename(file)) {
    menuActions.push({ label: t('common:rename'), icon: Pencil, onPress: detailsSheet.open });
  }
  if (permissions.canDelete(file)) {
    menuActions.push({ label: t('delete'), icon: Trash, tone: 'destructive', onPress: deleteFile });
  }
  return { menuActions, detailsSheet };
}
