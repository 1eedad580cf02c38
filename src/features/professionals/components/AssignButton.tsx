import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Professional } from '@/shared/domain/entities';
import { useCommit, useHomeReader } from '@/shared/sync';
import { IconButton } from '@/shared/ui';

import { buildProjectAssignment } from '../application/buildProjectAssignment';

interface AssignButtonProps {
  professional: Professional;
  projectId: string;
}

export function AssignButton({ professional, projectId }: AssignButtonProps): ReactNode {
  const { t } = useTranslation('professionals');
  const reader = useHomeReader();
  const commit = useCommit();
  const { id, name } = professional;
  const assignToProject = (): Promise<boolean> =>
    commit(buildProjectAssignment(reader, id, projectId), { undoMessage: t('assigned', { name }) });
  return (
    <IconButton
      isFilled
      icon={Plus}
      color="primary"
      label={t('assign', { name })}
      onPress={assignToProject}
    />
  );
}
