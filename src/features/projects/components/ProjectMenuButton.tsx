import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useActiveHome, useIsProjectEditable } from '@/shared/sync';
import { type MenuAction, MenuButton, NameSheet, useDisclosure } from '@/shared/ui';

import { useProjectActions } from '../hooks/useProjectActions';
import { ProjectRoomsSheet } from './ProjectRoomsSheet';

interface ProjectMenuButtonProps {
  project: Project;
  /** Listed before the project's own actions. */
  actions?: readonly MenuAction[];
}

export function ProjectMenuButton({ project, actions = [] }: ProjectMenuButtonProps): ReactNode {
  const { t } = useTranslation('projects');
  const isEditable = useIsProjectEditable(project.id);
  // Archiving and deleting also work on a project that a lapsed plan made read-only.
  const canRemove = useActiveHome()?.capabilities.canEdit ?? false;
  const { renameProject, archiveProject, unarchiveProject, deleteProject } =
    useProjectActions(project);
  const renameSheet = useDisclosure();
  const roomsSheet = useDisclosure();

  const editActions: MenuAction[] = [
    { label: t('menu.rename'), icon: Pencil, onPress: renameSheet.open },
    { label: t('menu.rooms'), icon: Ruler, onPress: roomsSheet.open },
  ];
  const removalActions: MenuAction[] = [
    project.status === 'archived'
      ? { label: t('menu.unarchive'), icon: ArchiveRestore, onPress: unarchiveProject }
      : {
          label: t('menu.archive'),
          description: t('menu.archiveDescription'),
          icon: Archive,
          onPress: archiveProject,
        },
    { label: t('menu.delete'), icon: Trash, tone: 'destructive', onPress: deleteProject },
  ];

  return (
    <>
      <MenuButton
        title={project.name}
        actions={[
          ...actions,
          ...(isEditable ? editActions : []),
          ...(canRemove ? removalActions : []),
        ]}
      />
      {renameSheet.isOpen && (
        <NameSheet
          title={t('menu.rename')}
          initialValue={project.name}
          onSave={renameProject}
          onClose={renameSheet.close}
        />
      )}
      {roomsSheet.isOpen && <ProjectRoomsSheet project={project} onClose={roomsSheet.close} />}
    </>
  );
}
