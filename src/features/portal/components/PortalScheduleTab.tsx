import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listProposablePhases, OwnProposalsSection } from '@/features/proposals';
import {
  isProjectOpen,
  PhaseTimeline,
  ScheduleIllustration,
  ScheduleSummary,
  useSchedule,
} from '@/features/schedule';
import { useActiveHome, useRow, useSyncEngine } from '@/shared/sync';
import { Banner, Button, EmptyState, Footer, ScrollBody, Section } from '@/shared/ui';

export function PortalScheduleTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const project = useRow('project', projectId);
  const schedule = useSchedule(projectId);
  const canContribute = useActiveHome()?.capabilities.canContribute;
  const canPropose =
    canContribute && project && isProjectOpen(project) && listProposablePhases(schedule).length > 0;

  return (
    <>
      <ScrollBody onRefresh={() => engine.syncNow()}>
        {!canContribute && (
          <Banner
            tone="neutral"
            icon={Lock}
            title={t('readOnly.title')}
            message={t('readOnly.message')}
          />
        )}
        {schedule.phases.length > 0 ? (
          <>
            <ScheduleSummary schedule={schedule} />
            <OwnProposalsSection projectId={projectId} />
            <Section title={t('phases')}>
              <PhaseTimeline schedule={schedule} />
            </Section>
          </>
        ) : (
          <EmptyState
            illustration={<ScheduleIllustration />}
            title={t('noPhases.title')}
            message={t('noPhases.message')}
          />
        )}
      </ScrollBody>
      {canPropose && (
        <Footer>
          <Button
            icon={CalendarClock}
            label={t('propose')}
            onPress={() => navigation.navigate('ProposeDates', { projectId })}
          />
        </Footer>
      )}
    </>
  );
}
