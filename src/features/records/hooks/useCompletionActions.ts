import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { useCanOpenProject } from '@/features/projects';
import { useActiveHome, useCommit, useHomeReader } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

import { buildProjectReopening } from '../application/buildProjectStatusChanges';
import { canCompleteProject } from '../domain/completionReview';

/** The Project menu's "Complete project" or "Reopen project", when either applies. */
export function useCompletionActions(projectId: string): MenuAction[] {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const reader = useHomeReader();
  const commit = useCommit();
  const canOpenProject = useCanOpenProject();
  const canEdit = useActiveHome()?.capabilities.canEdit;
  const project = reader.getRow('project', projectId);
  if (!project || !canEdit) return [];

  const openCompletion = (): void => navigation.navigate('CompleteProject', { projectId });
  const reopenProject = async (): Promise<void> => {
    if (!canOpenProject) {
      navigation.navigate('Paywall', { reason: 'projects' });
      return;
    }
    const undoMessage = t('reopen.done', { name: project.name });
    await commit(buildProjectReopening(reader, projectId), { undoMessage });
  };

  if (project.status === 'completed') {
    const description = t('reopen.description');
    return [{ label: t('reopen.action'), description, icon: RotateCcw, onPress: reopenProject }];
  }
  return canCompleteProject(reader, project)
    ? [
        {
          label: t('complete.title'),
          icon: CircleCheckBig,
          tone: 'success',
          onPress: openCompletion,
        },
      ]
    : [];
}
