import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import {
  getUserCacheDirectory,
  useHomeReader,
  useIsProjectEditable,
  useRow,
  useSessionUser,
} from '@/shared/sync';
import { type MenuAction, showToast } from '@/shared/ui';

import { exportChecklist } from '../application/exportChecklist';
import { useCsvPicker } from './useCsvPicker';

/** Export is always offered; import only while the project is open and editable. */
export function useChecklistTransferActions(projectId: string): MenuAction[] {
  const { t } = useTranslation('checklistTransfer');
  const navigation = useNavigation();
  const services = useServices();
  const reader = useHomeReader();
  const user = useSessionUser();
  const { currency } = useFormatters();
  const project = useRow('project', projectId);
  const isEditable = useIsProjectEditable(projectId);
  const pickFile = useCsvPicker(file =>
    navigation.navigate('ChecklistImport', { projectId, file }),
  );
  if (!project || !user) {
    return [];
  }

  const outputDirectory = `${getUserCacheDirectory(user.id)}/checklist-export`;
  const importAction: MenuAction = {
    label: t('menu.import'),
    description: t('menu.importHint'),
    icon: FileDown,
    onPress: pickFile,
  };
  const exportAction: MenuAction = {
    label: t('menu.export'),
    description: t('menu.exportHint'),
    icon: Share,
    onPress: () =>
      exportChecklist(services, { reader, project, currency, outputDirectory }).catch(() =>
        showToast({ message: t('exportFailed'), isError: true }),
      ),
  };
  return isEditable && isProjectOpen(project) ? [importAction, exportAction] : [exportAction];
}
