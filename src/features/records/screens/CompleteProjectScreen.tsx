import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/shared/sync';
import { MissingRowScreen, Screen, StackHeader } from '@/shared/ui';

import { CompletionForm } from '../components/completion/CompletionForm';
import { CompletionResult } from '../components/completion/CompletionResult';

export function CompleteProjectScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('records');
  const project = useRow('project', route.params.projectId);
  if (!project) return <MissingRowScreen />;

  const isCompleted = project.status === 'completed';
  return (
    <Screen>
      <StackHeader title={t(isCompleted ? 'summary.title' : 'complete.title')} />
      {isCompleted ? <CompletionResult project={project} /> : <CompletionForm project={project} />}
    </Screen>
  );
}
