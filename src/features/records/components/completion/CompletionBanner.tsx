import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useHomeReader } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

import { canCompleteProject } from '../../domain/completionReview';

/** Offers completion once every phase is done, and afterwards links to the summary. */
export function CompletionBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const format = useFormatters();
  const reader = useHomeReader();
  const canEdit = useActiveHome()?.capabilities.canEdit;
  const project = reader.getRow('project', projectId);
  const openCompletion = (): void => navigation.navigate('CompleteProject', { projectId });

  if (project?.status === 'completed' && project.completedAt) {
    const date = format.date(toCalendarDate(project.completedAt));
    return (
      <Banner
        tone="success"
        icon={CircleCheckBig}
        title={t('complete.completedOn', { date })}
        message={t('complete.seeSummary')}
        onPress={openCompletion}
      />
    );
  }
  const hasPhases = reader.listRowsBy('phase', 'projectId', projectId).length > 0;
  if (!project || !canEdit || !hasPhases || !canCompleteProject(reader, project)) return null;
  return (
    <Banner
      tone="success"
      icon={CircleCheckBig}
      title={t('complete.readyTitle')}
      message={t('complete.readyMessage')}
    >
      <Button label={t('complete.title')} onPress={openCompletion} />
    </Banner>
  );
}
