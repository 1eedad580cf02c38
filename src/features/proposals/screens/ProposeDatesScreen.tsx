import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchedule } from '@/features/schedule';
import { MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { ProposalForm } from '../components/ProposalForm';
import { listProposablePhases } from '../domain/proposals';

export function ProposeDatesScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('proposals');
  const { projectId } = route.params;
  const schedule = useSchedule(projectId);
  const [initialPhase] = listProposablePhases(schedule);
  if (!initialPhase) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('form.title')} />
      <ProposalForm projectId={projectId} schedule={schedule} initialPhase={initialPhase} />
    </Screen>
  );
}
