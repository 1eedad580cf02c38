import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isProjectOpen, useSchedule } from '@/features/schedule';
import { updateRow } from '@/shared/domain/changes';
import type { Project } from '@/shared/domain/entities';
import { useCommit, useHomeReader } from '@/shared/sync';

import { buildProjectDeletion } from '../application/buildProjectDeletion';
import { getUnarchivedStatus } from '../domain/projectStatus';
import { useCanOpenProject } from './useCanOpenProject';

export interface ProjectActions {
  renameProject: (name: string) => Promise<boolean>;
  /** Archiving and deleting leave the current screen once they are stored. */
  archiveProject: () => Promise<void>;
  deleteProject: () => Promise<void>;
  /** Opens Paywall instead when the project would exceed the plan's limit. */
  unarchiveProject: () => Promise<void>;
}

export function useProjectActions(project: Project): ProjectActions {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const reader = useHomeReader();
  const commit = useCommit();
  const schedule = useSchedule(project.id);
  const canOpenProject = useCanOpenProject();
  const { id, name } = project;

  return {
    renameProject: newName => commit([updateRow('project', id, { name: newName })]),
    archiveProject: async () => {
      const change = updateRow('project', id, { status: 'archived' });
      if (await commit([change], { undoMessage: t('archived', { name }) })) {
        navigation.goBack();
      }
    },
    deleteProject: async () => {
      if (await commit(buildProjectDeletion(reader, id), { undoMessage: t('deleted', { name }) })) {
        navigation.goBack();
      }
    },
    unarchiveProject: async () => {
      const status = getUnarchivedStatus(project, schedule);
      if (isProjectOpen({ status }) && !canOpenProject) {
        navigation.navigate('Paywall', { reason: 'projects' });
        return;
      }
      const undoMessage = t('unarchived', { name });
      await commit([updateRow('project', id, { status })], { undoMessage });
    },
  };
}
