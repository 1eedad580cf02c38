import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { isProjectOpen } from '@/features/schedule';
import type { Project } from '@/shared/domain/entities';
import { useActiveHome, useCommit, useHomeReader, useRows } from '@/shared/sync';
import { Banner } from '@/shared/ui';

import { buildAlertDismissal } from '../application/buildAlertChanges';
import { listOverspends } from '../domain/thresholds';
import { useAlertText } from '../hooks/useBudgetAlerts';

interface BudgetAlertBannerProps {
  project: Project;
  onPress?: () => void;
}

/** The highest threshold that spending exceeds, until its alert is dismissed. */
export function BudgetAlertBanner({ project, onPress }: BudgetAlertBannerProps): ReactNode {
  const home = useActiveHome();
  const reader = useHomeReader();
  const commit = useCommit();
  const describeAlert = useAlertText();
  if (!home?.capabilities.canUseBudget) return null;

  const overspends = listOverspends(reader, project, home.currency);
  const highest = overspends[overspends.length - 1];
  if (!highest || reader.getRow('budgetAlert', highest.alertId)?.isDismissed) return null;

  const { title, body } = describeAlert(highest, home);
  return (
    <Banner
      tone="destructive"
      icon={TriangleAlert}
      title={title}
      message={body}
      onPress={onPress}
      onDismiss={() => commit(overspends.flatMap(buildAlertDismissal))}
    />
  );
}

/** At most one banner for each open project of the home. */
export function BudgetAlertBanners(): ReactNode {
  const navigation = useNavigation();
  return useRows('project')
    .filter(isProjectOpen)
    .map(project => (
      <BudgetAlertBanner
        key={project.id}
        project={project}
        onPress={() => navigation.navigate('Project', { projectId: project.id, tab: 'budget' })}
      />
    ));
}
