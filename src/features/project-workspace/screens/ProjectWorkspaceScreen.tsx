import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LapseBanner } from '@/features/plans';
import { ProjectMenuButton } from '@/features/projects';
import { SyncIndicator } from '@/features/sync-status';
import { MissingRowScreen, Screen, StackHeader, TabStrip } from '@/shared/ui';

import { PROJECT_TABS } from '../components/projectTabs';
import { useProjectWorkspace, type ProjectRouteParams } from '../hooks/useProjectWorkspace';

export function ProjectWorkspaceScreen({
  route,
}: StaticScreenProps<ProjectRouteParams>): ReactNode {
  const { t } = useTranslation('projectWorkspace');
  const { project, tabs, selectedTab, selectTab, menuActions } = useProjectWorkspace(route.params);
  if (!project) return <MissingRowScreen />;

  const TabContent = PROJECT_TABS[selectedTab];
  return (
    <Screen>
      <StackHeader title={project.name}>
        <ProjectMenuButton project={project} actions={menuActions} />
      </StackHeader>
      <TabStrip label={t('tabsLabel')} options={tabs} value={selectedTab} onChange={selectTab} />
      <SyncIndicator />
      <LapseBanner projectId={project.id} className="px-gutter pt-3" />
      <View className="flex-1">
        <TabContent key={project.id} projectId={project.id} />
      </View>
    </Screen>
  );
}
