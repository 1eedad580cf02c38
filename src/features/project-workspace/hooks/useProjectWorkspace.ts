import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActivityAction } from '@/features/activity';
import { useChecklistTransferActions } from '@/features/checklist-transfer';
import { useCalendarExportActions } from '@/features/export';
import { useInviteActions } from '@/features/members';
import { useProfessionalsAction } from '@/features/professionals';
import { useCompletionActions } from '@/features/records';
import type { Project } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import type { Choice, MenuAction } from '@/shared/ui';

import { PROJECT_TAB_NAMES, type ProjectTabName } from '../components/projectTabs';

export type ProjectRouteParams = {
  projectId: string;
  tab?: ProjectTabName;
};

interface ProjectWorkspace {
  project: Project | undefined;
  tabs: Choice<ProjectTabName>[];
  selectedTab: ProjectTabName;
  selectTab: (tab: ProjectTabName) => void;
  menuActions: MenuAction[];
}

export function useProjectWorkspace({ projectId, tab }: ProjectRouteParams): ProjectWorkspace {
  const { t } = useTranslation('projectWorkspace');
  const navigation = useNavigation();
  const completionActions = useCompletionActions(projectId);
  const inviteActions = useInviteActions(projectId);
  const professionalsAction = useProfessionalsAction(projectId);
  const activityAction = useActivityAction(projectId);
  const calendarActions = useCalendarExportActions(projectId);
  const transferActions = useChecklistTransferActions(projectId);
  // `tab` can come from a link, so it may name no tab.
  const selectedTab = PROJECT_TAB_NAMES.find(name => name === tab) ?? 'schedule';
  const actionsByTab: Partial<Record<ProjectTabName, MenuAction[]>> = {
    schedule: calendarActions,
    checklist: transferActions,
  };

  return {
    project: useRow('project', projectId),
    tabs: PROJECT_TAB_NAMES.map(name => ({ value: name, label: t(`tabs.${name}`) })),
    selectedTab,
    selectTab: name => navigation.dispatch(CommonActions.setParams({ tab: name })),
    menuActions: [
      ...(actionsByTab[selectedTab] ?? []),
      ...completionActions,
      professionalsAction,
      ...inviteActions,
      activityAction,
    ],
  };
}
