import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProjectTile } from '@/features/projects';
import { LatestProposalNote } from '@/features/proposals';
import type { Project } from '@/shared/domain/entities';
import { useRowsBy, useSessionUser, useSyncEngine } from '@/shared/sync';
import { Badge, Text } from '@/shared/ui';

export function PortalProjectTile({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const user = useSessionUser();
  const count = useRowsBy('task', 'projectId', project.id).filter(
    task => task.assigneeId === user.id && !task.done,
  ).length;

  const openProject = async (): Promise<void> => {
    // The project's screens, and those that they open, read the selected home.
    await engine.data.selectHome(project.homeId);
    navigation.navigate('PortalProject', { projectId: project.id });
  };

  return (
    <ProjectTile project={project} onPress={openProject}>
      {count > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="secondary" color="foreground">
            {t('yourTodos')}
          </Text>
          <Badge tone="accent" label={t('openTodos', { count })} />
        </View>
      )}
      <LatestProposalNote projectId={project.id} />
    </ProjectTile>
  );
}
