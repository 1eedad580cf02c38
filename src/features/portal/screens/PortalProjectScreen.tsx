import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilesTab } from '@/features/files';
import { HomeGate } from '@/features/homes';
import { useLeaveProjectAction } from '@/features/members';
import { SyncIndicator } from '@/features/sync-status';
import { TodosTab } from '@/features/todos';
import { useActiveHome, useRow } from '@/shared/sync';
import { ErrorState, MenuButton, Screen, ScrollBody, StackHeader, TabStrip } from '@/shared/ui';

import { PortalScheduleTab } from '../components/PortalScheduleTab';

const TABS = { schedule: PortalScheduleTab, todos: TodosTab, files: FilesTab };

type TabName = keyof typeof TABS;

const TAB_NAMES = Object.keys(TABS) as TabName[];

export function PortalProjectScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('portal');
  const { projectId } = route.params;
  const home = useActiveHome();
  const project = useRow('project', projectId);
  const leaveAction = useLeaveProjectAction(projectId);
  const [tabName, setTabName] = useState<TabName>('schedule');
  const TabContent = TABS[tabName];

  if (!project) {
    const accessEnded = (
      <ScrollBody>
        <ErrorState title={t('accessEnded.title')} message={t('accessEnded.message')} />
      </ScrollBody>
    );
    return (
      <Screen>
        <StackHeader />
        {home ? <HomeGate>{accessEnded}</HomeGate> : accessEnded}
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={project.name}>
        <MenuButton title={project.name} actions={[leaveAction]} />
      </StackHeader>
      <TabStrip
        label={t('tabsLabel')}
        options={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      <SyncIndicator />
      <View className="flex-1">
        <TabContent projectId={projectId} />
      </View>
    </Screen>
  );
}
